package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/patch"
)

// firstRateDate is the earliest date that the API accepts, so the first rate covers all the past.
const firstRateDate calendar.Date = "2000-01-01"

type siteRate struct {
	SiteID    uuid.UUID     `gorm:"primaryKey"`
	ValidFrom calendar.Date `gorm:"primaryKey"`
	RateCents int
}

// RateTable holds the rates of sites by site id, oldest first.
type RateTable map[uuid.UUID][]api.SiteRate

// LoadRates reads all rates of the sites in one query.
func LoadRates(db *gorm.DB, siteIDs []uuid.UUID) (RateTable, error) {
	var rates []siteRate
	err := db.Where("site_id = ANY(?)", database.UUIDArray(siteIDs)).Order("valid_from").Find(&rates).Error
	table := RateTable{}
	for _, rate := range rates {
		table[rate.SiteID] = append(table[rate.SiteID], api.SiteRate{ValidFrom: rate.ValidFrom, RateCents: rate.RateCents})
	}
	return table, err
}

// GetRateCents returns the hourly rate on date of a site that was passed to LoadRates.
func (t RateTable) GetRateCents(siteID uuid.UUID, date calendar.Date) int {
	rates := t[siteID]
	rateCents := rates[0].RateCents
	for _, rate := range rates[1:] {
		if rate.ValidFrom <= date {
			rateCents = rate.RateCents
		}
	}
	return rateCents
}

// setRate applies rateCents from requestedDate until the next change. Without requestedDate it
// applies from today, or to all dates if the site has never had a rate above zero. It records no
// change to the rate that already applies.
func setRate(tx *gorm.DB, siteID uuid.UUID, rateCents int, requestedDate *calendar.Date, today calendar.Date) error {
	rates, err := LoadRates(tx, []uuid.UUID{siteID})
	if err != nil {
		return err
	}
	validFrom := today
	if siteRates := rates[siteID]; len(siteRates) == 1 && siteRates[0].RateCents == 0 {
		validFrom = firstRateDate
	}
	patch.SetValue(&validFrom, requestedDate)
	if rates.GetRateCents(siteID, validFrom) == rateCents {
		return nil
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&siteRate{SiteID: siteID, ValidFrom: validFrom, RateCents: rateCents}).Error
}

// DeleteRate takes back the rate change of validFrom.
func (s *Service) DeleteRate(ctx context.Context, companyID, siteID uuid.UUID, validFrom calendar.Date) error {
	return s.runWrite(ctx, companyID, func(tx *gorm.DB, _ company.Company) error {
		if _, err := Find(tx, companyID, siteID); err != nil {
			return err
		}
		if validFrom == firstRateDate {
			return apperror.Invalid("validFrom", "invalid", "validFrom names the first rate, which can only be replaced")
		}
		return database.RequireRow(tx.Delete(&siteRate{SiteID: siteID, ValidFrom: validFrom}), "rate")
	})
}
