package site

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/planversion"
)

// Site is a row of sites. Lat and Lng are both set or both nil.
type Site struct {
	ID                    uuid.UUID
	CompanyID             uuid.UUID
	ClientID              uuid.UUID
	Name                  string
	Address               string
	Lat                   *float64
	Lng                   *float64
	LocationStatus        api.SiteLocationStatus
	GeocodingDueAt        *time.Time
	GeocodingFailureCount int
	RadiusM               int
	Notes                 string
	CreatedAt             time.Time
	DeletedAt             *time.Time
}

// Find returns a site of the company, even a deleted one.
func Find(db *gorm.DB, companyID, id uuid.UUID) (Site, error) {
	var found Site
	err := db.Take(&found, "company_id = ? AND id = ?", companyID, id).Error
	return found, database.MapNotFound(err, "site")
}

// Get returns a site of the company that is not deleted.
func Get(db *gorm.DB, companyID, id uuid.UUID) (Site, error) {
	return Find(db.Where("deleted_at IS NULL"), companyID, id)
}

// ToPhoneAPI returns the site as a phone sees it, which is without client and rate.
func (s Site) ToPhoneAPI() api.PlanSite {
	return api.PlanSite{ID: s.ID, Name: s.Name, Address: s.Address, Lat: s.Lat, Lng: s.Lng, RadiusM: s.RadiusM, Notes: s.Notes}
}

// incrementPlanVersions marks the plans that can show the site as changed, and returns the ids of
// their employees. time_entries has no index on site_id, so it is read only for the months that
// the phone app pulls.
func (s Site) incrementPlanVersions(tx *gorm.DB, now time.Time) ([]uuid.UUID, error) {
	var employeeIDs []uuid.UUID
	err := tx.Raw(`
		SELECT employee_id FROM assignments WHERE site_id = @siteID
		UNION
		SELECT employee_id FROM time_entries WHERE company_id = @companyID AND site_id = @siteID AND date >= @since`,
		map[string]any{"companyID": s.CompanyID, "siteID": s.ID, "since": now.AddDate(0, -4, 0).Format(time.DateOnly)},
	).Scan(&employeeIDs).Error
	if err != nil {
		return nil, err
	}
	return planversion.Increment(tx, s.CompanyID, employeeIDs...)
}
