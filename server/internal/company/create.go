package company

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
)

// Create stores a company with the default settings and returns its id.
func Create(tx *gorm.DB, input api.NewCompany) (uuid.UUID, error) {
	created := Company{
		ID:                      database.NewID(),
		Name:                    strings.TrimSpace(input.Name),
		TimeZone:                input.TimeZone,
		BillingAddress:          api.PostalAddress{CountryCode: "DE"},
		PaymentTermDays:         14,
		InvoiceNumberStart:      1,
		FederalState:            api.FederalStateDE,
		NightStart:              "22:00",
		NightEnd:                "05:00",
		CustomHolidays:          []api.CustomHoliday{},
		CoordinateRetentionDays: 90,
	}
	return created.ID, tx.Create(&created).Error
}
