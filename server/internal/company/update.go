package company

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/planversion"
)

// UpdateCompany changes the fields that input holds.
func (s *Service) UpdateCompany(ctx context.Context, id uuid.UUID, input api.CompanyUpdate) (api.Company, error) {
	var updated Company
	var notifiedEmployeeIDs []uuid.UUID
	err := RunLocked(s.DB.WithContext(ctx), id, func(tx *gorm.DB, previous Company) (err error) {
		updated = previous
		if err := updated.applyUpdate(input); err != nil {
			return err
		}
		if updated.ToPhoneAPI() != previous.ToPhoneAPI() {
			if notifiedEmployeeIDs, err = planversion.IncrementAll(tx, id); err != nil {
				return err
			}
		}
		return tx.Select("*").Omit("id").Updates(&updated).Error
	})
	if err != nil {
		return api.Company{}, err
	}
	s.Events.NotifyManagers(id, api.LiveEventTypeCompanyChanged)
	s.Events.NotifyPhones(notifiedEmployeeIDs...)
	return updated.ToAPI(), nil
}

func (c *Company) applyUpdate(input api.CompanyUpdate) (err error) {
	if c.LastInvoiceNumber != nil && input.InvoiceNumberStart != nil && *input.InvoiceNumberStart != c.InvoiceNumberStart {
		return apperror.Invalid("invoiceNumberStart", "numbering_started",
			"invoiceNumberStart cannot change after the first invoice is issued")
	}
	patch.SetText(&c.Name, input.Name)
	patch.SetValue(&c.TimeZone, input.TimeZone)
	patch.SetValue(&c.DefaultHourlyRateCents, input.DefaultHourlyRateCents)
	patch.SetAddress(&c.BillingAddress, input.BillingAddress)
	patch.SetText(&c.TaxNumber, input.TaxNumber)
	patch.SetValue(&c.VATID, input.VatID)
	patch.SetValue(&c.IBAN, input.Iban)
	patch.SetText(&c.Email, input.Email)
	patch.SetText(&c.Phone, input.Phone)
	patch.SetValue(&c.SmallBusiness, input.SmallBusiness)
	patch.SetValue(&c.PaymentTermDays, input.PaymentTermDays)
	patch.SetText(&c.InvoiceFooter, input.InvoiceFooter)
	patch.SetValue(&c.InvoiceNumberPrefix, input.InvoiceNumberPrefix)
	patch.SetValue(&c.InvoiceNumberStart, input.InvoiceNumberStart)
	patch.SetValue(&c.FederalState, input.FederalState)
	patch.SetValue(&c.NightStart, input.NightStart)
	patch.SetValue(&c.NightEnd, input.NightEnd)
	patch.SetValue(&c.CustomHolidays, input.CustomHolidays)
	patch.SetValue(&c.CoordinateRetentionDays, input.CoordinateRetentionDays)

	if c.NightStart == c.NightEnd {
		return apperror.Invalid("nightEnd", "invalid", "nightEnd must differ from nightStart")
	}
	if c.VATID, err = NormalizeVATID(c.VATID); err != nil {
		return err
	}
	c.IBAN, err = normalizeIBAN(c.IBAN)
	return err
}
