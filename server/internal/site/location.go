package site

import (
	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

// setCoordinates stores both values or none. 0,0 is what other systems write for "unknown".
func (s *Site) setCoordinates(lat, lng *float64) error {
	switch {
	case lat == nil && lng != nil:
		return apperror.Invalid("lat", "required", "lng requires lat")
	case lat != nil && lng == nil:
		return apperror.Invalid("lng", "required", "lat requires lng")
	case lat == nil || (*lat == 0 && *lng == 0):
		s.Lat, s.Lng, s.LocationStatus = nil, nil, api.SiteLocationStatusMissing
	default:
		s.Lat, s.Lng, s.LocationStatus = lat, lng, api.SiteLocationStatusLocated
	}
	return nil
}

// queueGeocoding marks a site without coordinates for the background job, if there is a geocoder.
func (s *Service) queueGeocoding(target *Site) {
	if target.Lat == nil && s.geocoder.IsConfigured() {
		target.LocationStatus = api.SiteLocationStatusPending
		target.GeocodingDueAt, target.GeocodingFailureCount = new(s.Now()), 0
	}
}
