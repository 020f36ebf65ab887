package site

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/textkey"
)

// UpdateSite changes the fields that input holds. A deleted site accepts only a rate, because its
// time entries stay billable.
func (s *Service) UpdateSite(ctx context.Context, companyID, id uuid.UUID, input api.SiteUpdate) (api.Site, error) {
	var notifiedEmployeeIDs []uuid.UUID
	err := s.runWrite(ctx, companyID, func(tx *gorm.DB, owner company.Company) error {
		previous, err := Find(tx, companyID, id)
		if err != nil {
			return err
		}
		if previous.DeletedAt != nil && !changesOnlyRate(input) {
			return apperror.NotFound("site")
		}
		updated, err := s.applyUpdate(tx, previous, input)
		if err != nil {
			return err
		}
		if !reflect.DeepEqual(updated.ToPhoneAPI(), previous.ToPhoneAPI()) {
			if notifiedEmployeeIDs, err = updated.incrementPlanVersions(tx); err != nil {
				return err
			}
		}
		if err := s.updateRate(tx, owner, id, input); err != nil {
			return err
		}
		return tx.Select("*").Omit("id", "company_id").Updates(&updated).Error
	})
	if err != nil {
		return api.Site{}, err
	}
	s.Events.NotifyPhones(notifiedEmployeeIDs...)
	s.StartGeocoding()
	return s.GetSite(ctx, companyID, id)
}

func changesOnlyRate(input api.SiteUpdate) bool {
	return reflect.DeepEqual(input, api.SiteUpdate{HourlyRateCents: input.HourlyRateCents, RateValidFrom: input.RateValidFrom})
}

func (s *Service) applyUpdate(tx *gorm.DB, previous Site, input api.SiteUpdate) (Site, error) {
	updated := previous
	patch.SetText(&updated.Name, input.Name)
	patch.SetText(&updated.Address, input.Address)
	patch.SetText(&updated.Notes, input.Notes)
	patch.SetValue(&updated.RadiusM, input.RadiusM)

	// Coordinates of the previous address would flag every visit to the new one as far.
	hasNewAddress := textkey.Create(updated.Address) != textkey.Create(previous.Address)
	if hasNewAddress || input.Lat.IsSpecified() || input.Lng.IsSpecified() {
		if err := updated.setCoordinates(toPointer(input.Lat), toPointer(input.Lng)); err != nil {
			return updated, err
		}
	}
	if hasNewAddress {
		s.queueGeocoding(&updated)
	}
	if input.ClientName != nil {
		clientIDs, err := findOrCreateClients(tx, updated.CompanyID, *input.ClientName)
		if err != nil {
			return updated, err
		}
		updated.ClientID = clientIDs[0]
	}
	return updated, nil
}

func (s *Service) updateRate(tx *gorm.DB, owner company.Company, siteID uuid.UUID, input api.SiteUpdate) error {
	if input.HourlyRateCents == nil {
		if input.RateValidFrom != nil {
			return apperror.Invalid("hourlyRateCents", "required", "rateValidFrom requires hourlyRateCents")
		}
		return nil
	}
	return setRate(tx, siteID, *input.HourlyRateCents, input.RateValidFrom, owner.GetLocalDate(s.Now()))
}

// toPointer returns nil for a value that is null or absent.
func toPointer(value nullable.Nullable[float64]) *float64 {
	if !value.IsSpecified() || value.IsNull() {
		return nil
	}
	return new(value.MustGet())
}
