package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/textkey"
)

// CreateClient adds a client whose name is new to the company.
func (s *Service) CreateClient(ctx context.Context, companyID uuid.UUID, input api.NewClient) (api.Client, error) {
	created := newClient(companyID, input.Name)
	err := s.runWrite(ctx, companyID, func(tx *gorm.DB, _ company.Company) error {
		err := created.applyUpdate(api.ClientUpdate{
			BillingAddress: input.BillingAddress,
			VatID:          input.VatID,
			Email:          input.Email,
			BuyerReference: input.BuyerReference,
			ReverseCharge:  input.ReverseCharge,
		})
		if err != nil {
			return err
		}
		return tx.Create(&created).Error
	})
	return created.ToAPI(), mapTakenName(err)
}

// UpdateClient changes the fields that input holds. A deleted client stays editable, because its
// time entries stay billable.
func (s *Service) UpdateClient(ctx context.Context, companyID, id uuid.UUID, input api.ClientUpdate) (api.Client, error) {
	var updated Client
	err := s.runWrite(ctx, companyID, func(tx *gorm.DB, _ company.Company) (err error) {
		if updated, err = FindClient(tx, companyID, id); err != nil {
			return err
		}
		if err := updated.applyUpdate(input); err != nil {
			return err
		}
		return tx.Select("*").Omit("id", "company_id").Updates(&updated).Error
	})
	return updated.ToAPI(), mapTakenName(err)
}

func (c *Client) applyUpdate(input api.ClientUpdate) (err error) {
	patch.SetText(&c.Name, input.Name)
	patch.SetAddress(&c.BillingAddress, input.BillingAddress)
	patch.SetValue(&c.VATID, input.VatID)
	patch.SetText(&c.Email, input.Email)
	patch.SetText(&c.BuyerReference, input.BuyerReference)
	patch.SetValue(&c.ReverseCharge, input.ReverseCharge)
	c.NameKey = textkey.Create(c.Name)
	c.VATID, err = company.NormalizeVATID(c.VATID)
	return err
}

func mapTakenName(err error) error {
	if database.IsUniqueViolation(err, "clients_name") {
		return apperror.Invalid("name", "taken", "name belongs to another client")
	}
	return err
}
