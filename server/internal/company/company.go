// Package company holds a company's settings and billing details.
package company

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

// Company is a row of companies.
type Company struct {
	ID                      uuid.UUID
	Name                    string
	TimeZone                string
	DefaultHourlyRateCents  int
	BillingAddress          api.PostalAddress `gorm:"embedded;embeddedPrefix:billing_"`
	TaxNumber               string
	VATID                   string `gorm:"column:vat_id"`
	IBAN                    string
	Email                   string
	Phone                   string
	SmallBusiness           bool
	PaymentTermDays         int
	InvoiceFooter           string
	InvoiceNumberPrefix     string
	InvoiceNumberStart      int
	LastInvoiceNumber       *int
	LogoID                  *uuid.UUID
	FederalState            api.FederalState
	NightStart              calendar.WallTime
	NightEnd                calendar.WallTime
	CustomHolidays          []api.CustomHoliday `gorm:"serializer:json"`
	CoordinateRetentionDays int
	CreatedAt               time.Time

	// Zone is TimeZone, loaded.
	Zone *time.Location `gorm:"-"`
}

// AfterFind is the GORM hook that sets Zone.
func (c *Company) AfterFind(*gorm.DB) (err error) {
	c.Zone, err = calendar.LoadZone(c.TimeZone)
	return err
}

// Get returns the company.
func Get(db *gorm.DB, id uuid.UUID) (Company, error) {
	var found Company
	err := db.Take(&found, "id = ?", id).Error
	return found, database.MapNotFound(err, "company")
}

// RunLocked runs write in a transaction that holds the company's row, the first in the lock order.
func RunLocked(db *gorm.DB, id uuid.UUID, write func(tx *gorm.DB, locked Company) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		locked, err := Get(database.LockRows(tx), id)
		if err != nil {
			return err
		}
		return write(tx, locked)
	})
}

// GetLocalDate returns the date of instant in the company's zone.
func (c Company) GetLocalDate(instant time.Time) calendar.Date {
	return calendar.GetLocalDate(instant, c.Zone)
}

// ToAPI returns the company as the console sees it.
func (c Company) ToAPI() api.Company {
	return api.Company{
		ID:                      c.ID,
		Name:                    c.Name,
		TimeZone:                c.TimeZone,
		DefaultHourlyRateCents:  c.DefaultHourlyRateCents,
		BillingAddress:          c.BillingAddress,
		TaxNumber:               c.TaxNumber,
		VatID:                   c.VATID,
		Iban:                    c.IBAN,
		Email:                   c.Email,
		Phone:                   c.Phone,
		SmallBusiness:           c.SmallBusiness,
		PaymentTermDays:         c.PaymentTermDays,
		InvoiceFooter:           c.InvoiceFooter,
		InvoiceNumberPrefix:     c.InvoiceNumberPrefix,
		InvoiceNumberStart:      c.InvoiceNumberStart,
		NumberingStarted:        c.LastInvoiceNumber != nil,
		LogoID:                  c.LogoID,
		FederalState:            c.FederalState,
		NightStart:              c.NightStart,
		NightEnd:                c.NightEnd,
		CustomHolidays:          c.CustomHolidays,
		CoordinateRetentionDays: c.CoordinateRetentionDays,
		CreatedAt:               c.CreatedAt,
	}
}

// ToPhoneAPI returns the company as a phone sees it.
func (c Company) ToPhoneAPI() api.PhoneCompany {
	return api.PhoneCompany{Name: c.Name, TimeZone: c.TimeZone, CoordinateRetentionDays: c.CoordinateRetentionDays}
}
