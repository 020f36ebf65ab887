package site

import (
	"context"
	"encoding/binary"
	"errors"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/geocoder"
)

const (
	maxGeocodingFailures = 3
	geocodingRetryDelay  = time.Minute
	// sameBuildingDegrees is about 55 m of latitude. Nominatim lists each business of a house.
	sameBuildingDegrees = 0.0005
)

// SearchAddress returns the matches that a manager picks from.
func (s *Service) SearchAddress(ctx context.Context, address string) (api.AddressMatchList, error) {
	matches, err := s.geocoder.Search(ctx, address)
	return api.AddressMatchList{Items: matches}, err
}

// geocodePendingSites works on one instance at a time, which leaves request slots for managers.
func (s *Service) geocodePendingSites(ctx context.Context) error {
	lockID := int64(binary.BigEndian.Uint64(s.Config.DeriveKey("geocoding lock")))
	return s.DB.WithContext(ctx).Transaction(func(lockHolder *gorm.DB) error {
		var isLocked bool
		if err := lockHolder.Raw("SELECT pg_try_advisory_xact_lock(?)", lockID).Scan(&isLocked).Error; err != nil || !isLocked {
			return err
		}
		for {
			// Newest first, so that a single new site doesn't wait for a large import.
			var pending []Site
			err := s.DB.WithContext(ctx).Where("location_status = 'pending' AND geocoding_due_at <= ? AND deleted_at IS NULL", s.Now()).
				Order("geocoding_due_at DESC").Limit(1).Find(&pending).Error
			if err != nil || len(pending) == 0 {
				return err
			}
			if err := s.geocodeSite(ctx, pending[0]); err != nil {
				return err
			}
		}
	})
}

func (s *Service) geocodeSite(ctx context.Context, pending Site) error {
	matches, searchErr := s.geocoder.Search(ctx, pending.Address)
	if searchErr != nil && !errors.Is(searchErr, geocoder.ErrUnavailable) && !errors.Is(searchErr, geocoder.ErrNotConfigured) {
		return searchErr
	}
	var notifiedEmployeeIDs []uuid.UUID
	err := s.runWrite(ctx, pending.CompanyID, func(tx *gorm.DB, _ company.Company) error {
		current, err := Find(tx, pending.CompanyID, pending.ID)
		if err != nil || current.LocationStatus != api.SiteLocationStatusPending || current.Address != pending.Address {
			return err // a manager's edit during the request wins
		}
		if searchErr != nil {
			current.recordGeocodingFailure(s.Now())
		} else {
			current.applyMatches(matches)
		}
		if current.Lat != nil {
			if notifiedEmployeeIDs, err = current.incrementPlanVersions(tx); err != nil {
				return err
			}
		}
		return tx.Select("lat", "lng", "location_status", "geocoding_due_at", "geocoding_failure_count").Updates(&current).Error
	})
	if err == nil {
		s.Events.NotifyPhones(notifiedEmployeeIDs...)
	}
	return err
}

func (s *Site) recordGeocodingFailure(now time.Time) {
	s.GeocodingFailureCount++
	s.GeocodingDueAt = new(now.Add(time.Duration(s.GeocodingFailureCount) * geocodingRetryDelay))
	if s.GeocodingFailureCount >= maxGeocodingFailures {
		s.LocationStatus = api.SiteLocationStatusMissing
	}
}

// applyMatches adopts only one certain building: wrong coordinates would flag honest visits as far.
func (s *Site) applyMatches(matches []api.AddressMatch) {
	if len(matches) == 0 {
		s.LocationStatus = api.SiteLocationStatusNotFound
		return
	}
	best := matches[0]
	isOtherBuilding := func(match api.AddressMatch) bool {
		return match.Exact && max(math.Abs(match.Lat-best.Lat), math.Abs(match.Lng-best.Lng)) > sameBuildingDegrees
	}
	if !best.Exact || slices.ContainsFunc(matches, isOtherBuilding) {
		s.LocationStatus = api.SiteLocationStatusAmbiguous
		return
	}
	s.Lat, s.Lng, s.LocationStatus = &best.Lat, &best.Lng, api.SiteLocationStatusLocated
}
