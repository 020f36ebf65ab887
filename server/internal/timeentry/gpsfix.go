package timeentry

import (
	"math"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

const (
	earthRadiusM = 6_371_000
	// maxAccuracyM is the largest uncertainty that still counts as a good fix.
	maxAccuracyM = 100
)

// GpsFixOrder sorts fixes by time, and those of one second as the timer produces them.
const GpsFixOrder = "captured_at, array_position('{start,pause,resume,stop}', event), id"

// GpsFix is a row of gps_fixes.
type GpsFix struct {
	ID          uuid.UUID      `json:"id"`
	TimeEntryID uuid.UUID      `json:"time_entry_id"`
	Event       api.TimerEvent `json:"event"`
	CapturedAt  time.Time      `json:"captured_at"`
	Lat         *float64       `json:"lat,omitempty"`
	Lng         *float64       `json:"lng,omitempty"`
	AccuracyM   *float64       `json:"accuracy_m,omitempty"`
	DistanceM   *float64       `json:"distance_m,omitempty"`
	Mocked      bool           `json:"mocked"`
	Flag        api.GpsFlag    `json:"flag"`
	ReceivedAt  time.Time      `json:"received_at"`
}

// CalculateDistanceM returns the great-circle distance between two positions in degrees.
func CalculateDistanceM(fromLat, fromLng, toLat, toLng float64) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((toLat - fromLat) * radiansPerDegree / 2)
	lngSine := math.Sin((toLng - fromLng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(fromLat*radiansPerDegree)*math.Cos(toLat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(max(haversine, 0), 1)))
}

// ClassifyGpsFix returns the flag of a fix. distanceM is nil for a site without coordinates.
func ClassifyGpsFix(hasCoordinates bool, distanceM, accuracyM *float64, radiusM int) api.GpsFlag {
	uncertaintyM := 0.0
	if accuracyM != nil {
		uncertaintyM = *accuracyM
	}
	switch {
	case !hasCoordinates:
		return api.GpsFlagNoLocation
	case distanceM != nil && *distanceM-uncertaintyM > float64(radiusM):
		return api.GpsFlagFar
	case uncertaintyM > maxAccuracyM:
		return api.GpsFlagLowAccuracy
	case distanceM != nil && *distanceM > float64(radiusM):
		return api.GpsFlagFar
	}
	return api.GpsFlagOk
}
