package site

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/textkey"
)

const defaultCountryCode = "DE"

// Client is a row of clients.
type Client struct {
	ID             uuid.UUID
	CompanyID      uuid.UUID
	Name           string
	NameKey        string
	BillingAddress api.PostalAddress `gorm:"embedded;embeddedPrefix:billing_"`
	VATID          string            `gorm:"column:vat_id"`
	Email          string
	BuyerReference string
	ReverseCharge  bool
	CreatedAt      time.Time
	DeletedAt      *time.Time
}

// FindClient returns a client of the company, even a deleted one.
func FindClient(db *gorm.DB, companyID, id uuid.UUID) (Client, error) {
	var found Client
	err := db.Take(&found, "company_id = ? AND id = ?", companyID, id).Error
	return found, database.MapNotFound(err, "client")
}

// ToAPI returns the client as the console sees it.
func (c Client) ToAPI() api.Client {
	return api.Client{
		ID:             c.ID,
		Name:           c.Name,
		BillingAddress: c.BillingAddress,
		VatID:          c.VATID,
		Email:          c.Email,
		BuyerReference: c.BuyerReference,
		ReverseCharge:  c.ReverseCharge,
		Deleted:        c.DeletedAt != nil,
	}
}

func newClient(companyID uuid.UUID, name string) Client {
	return Client{
		ID:             database.NewID(),
		CompanyID:      companyID,
		Name:           strings.TrimSpace(name),
		NameKey:        textkey.Create(name),
		BillingAddress: api.PostalAddress{CountryCode: defaultCountryCode},
	}
}

// findOrCreateClients returns a client id for each of names. tx holds the company's row.
func findOrCreateClients(tx *gorm.DB, companyID uuid.UUID, names ...string) ([]uuid.UUID, error) {
	var existing, created []Client
	if err := tx.Select("id", "name_key").Find(&existing, "company_id = ? AND deleted_at IS NULL", companyID).Error; err != nil {
		return nil, err
	}
	idsByNameKey := make(map[string]uuid.UUID, len(existing))
	for _, client := range existing {
		idsByNameKey[client.NameKey] = client.ID
	}
	ids := make([]uuid.UUID, len(names))
	for index, name := range names {
		candidate := newClient(companyID, name)
		if _, exists := idsByNameKey[candidate.NameKey]; !exists {
			idsByNameKey[candidate.NameKey] = candidate.ID
			created = append(created, candidate)
		}
		ids[index] = idsByNameKey[candidate.NameKey]
	}
	if len(created) == 0 {
		return ids, nil
	}
	return ids, tx.CreateInBatches(&created, insertBatchSize).Error
}
