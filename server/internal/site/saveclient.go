package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/textkey"
)

// CreateClient adds a client whose name is new to the company.
func (s *Service) CreateClient(ctx context.Context, companyID uuid.UUID, idempotencyKey *string, input api.NewClient) (api.Client, error) {
	var id uuid.UUID
	err := s.runWrite(ctx, companyID, func(tx *gorm.DB, _ company.Company) (err error) {
		request := idempotency.Request{CompanyID: companyID, Key: idempotencyKey, Input: input, Records: tx.Model(&Client{}).Where("deleted_at IS NULL")}
		id, err = idempotency.CreateOnce(tx, request, func() (uuid.UUID, error) { return insertClient(tx, companyID, input) })
		return err
	})
	if err != nil {
		return api.Client{}, mapTakenName(err)
	}
	return s.GetClient(ctx, companyID, id)
}

func insertClient(tx *gorm.DB, companyID uuid.UUID, input api.NewClient) (uuid.UUID, error) {
	created := newClient(companyID, input.Name)
	err := created.applyUpdate(api.ClientUpdate{
		BillingAddress: input.BillingAddress,
		VatID:          input.VatID,
		Email:          input.Email,
		BuyerReference: input.BuyerReference,
		ReverseCharge:  input.ReverseCharge,
	})
	if err != nil {
		return uuid.Nil, err
	}
	return created.ID, tx.Create(&created).Error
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
