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

// incrementPlanVersions marks the plan of every employee of the company as changed: a time entry
// of any age, or one that is being stored right now, can put the site into a plan. It returns only
// the employees who are assigned to the site, for NotifyPhones; the other phones pull at their next poll.
func (s Site) incrementPlanVersions(tx *gorm.DB) (assignedEmployeeIDs []uuid.UUID, err error) {
	if _, err := planversion.IncrementAll(tx, s.CompanyID); err != nil {
		return nil, err
	}
	err = tx.Table("assignments").Where("site_id = ?", s.ID).Distinct().Pluck("employee_id", &assignedEmployeeIDs).Error
	return assignedEmployeeIDs, err
}
