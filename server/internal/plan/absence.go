package plan

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

// Absence is a row of absences. One employee's absences never overlap.
type Absence struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	EmployeeID uuid.UUID
	Kind       api.AbsenceKind
	FirstDate  calendar.Date
	LastDate   calendar.Date
	Version    int
}

// GetAbsence returns the absence.
func (s *Service) GetAbsence(ctx context.Context, companyID, id uuid.UUID) (api.Absence, error) {
	absence, err := findAbsence(s.DB.WithContext(ctx), companyID, id)
	return absence.ToAPI(), err
}

func findAbsence(db *gorm.DB, companyID, id uuid.UUID) (Absence, error) {
	var found Absence
	err := db.Take(&found, "company_id = ? AND id = ?", companyID, id).Error
	return found, database.MapNotFound(err, "absence")
}

// ListAbsences returns the company's absences that have a day from from to to, earliest first.
func ListAbsences(db *gorm.DB, companyID uuid.UUID, from, to calendar.Date) ([]Absence, error) {
	var absences []Absence
	err := db.Where("company_id = ? AND last_date >= ? AND first_date <= ?", companyID, from, to).
		Order("first_date, id").Find(&absences).Error
	return absences, err
}

// FindAbsenceKind returns the kind of the absence that covers date, or nil if none does.
func FindAbsenceKind(absences []Absence, date calendar.Date) *api.AbsenceKind {
	for _, absence := range absences {
		if absence.FirstDate <= date && date <= absence.LastDate {
			return &absence.Kind
		}
	}
	return nil
}

// ToAPI returns the absence as the console sees it.
func (a Absence) ToAPI() api.Absence {
	return api.Absence{
		ID:         a.ID,
		EmployeeID: a.EmployeeID,
		Kind:       a.Kind,
		FirstDate:  a.FirstDate,
		LastDate:   a.LastDate,
		Version:    a.Version,
	}
}

func getAbsentEmployeeID(absence Absence) uuid.UUID { return absence.EmployeeID }
