package employee

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
)

// Employee is a row of employees. A deleted employee is never active.
type Employee struct {
	ID                   uuid.UUID
	CompanyID            uuid.UUID
	Name                 string
	Language             api.Language
	Active               bool
	PersonnelNumber      string
	Phone                string
	PlanVersion          int64 `gorm:"->"`
	DeliveredPlanVersion int64 `gorm:"->"`
	LastContactAt        *time.Time
	CreatedAt            time.Time
	DeletedAt            *time.Time
}

// Find returns an employee of the company, even a deleted one.
func Find(db *gorm.DB, companyID, id uuid.UUID) (Employee, error) {
	var found Employee
	err := db.Take(&found, "company_id = ? AND id = ?", companyID, id).Error
	return found, database.MapNotFound(err, "employee")
}

// Get returns an employee of the company who is not deleted.
func Get(db *gorm.DB, companyID, id uuid.UUID) (Employee, error) {
	return Find(db.Where("deleted_at IS NULL"), companyID, id)
}

// ToPhoneAPI returns the employee as their phone sees them.
func (e Employee) ToPhoneAPI() api.PhoneEmployee {
	return api.PhoneEmployee{ID: e.ID, Name: e.Name, Language: e.Language}
}

func mapTakenPersonnelNumber(err error) error {
	if database.IsUniqueViolation(err, "employees_personnel_number") {
		return apperror.Invalid("personnelNumber", "taken", "personnelNumber belongs to another employee")
	}
	return err
}
