package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/patch"
)

// CreateEmployee adds an active employee without a code.
func (s *Service) CreateEmployee(ctx context.Context, companyID uuid.UUID, idempotencyKey *string, input api.NewEmployee) (api.Employee, error) {
	var id uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		request := idempotency.Request{CompanyID: companyID, Key: idempotencyKey, Input: input, Records: tx.Model(&Employee{}).Where("deleted_at IS NULL")}
		id, err = idempotency.CreateOnce(tx, request, func() (uuid.UUID, error) {
			ids, err := Insert(tx, companyID, []api.NewEmployee{input})
			return ids[0], err
		})
		return err
	})
	if err != nil {
		return api.Employee{}, err
	}
	s.Events.NotifyManagers(companyID, api.LiveEventTypeEmployeesChanged)
	return s.GetEmployee(ctx, companyID, id)
}

// Insert adds up to 5,000 employees in one statement, and returns their ids in the order of inputs.
func Insert(db *gorm.DB, companyID uuid.UUID, inputs []api.NewEmployee) ([]uuid.UUID, error) {
	ids := make([]uuid.UUID, len(inputs))
	employees := make([]Employee, len(inputs))
	for index, input := range inputs {
		created := Employee{ID: database.NewID(), CompanyID: companyID, Language: input.Language, Active: true}
		patch.SetText(&created.Name, &input.Name)
		patch.SetText(&created.PersonnelNumber, input.PersonnelNumber)
		patch.SetText(&created.Phone, input.Phone)
		ids[index], employees[index] = created.ID, created
	}
	return ids, mapTakenPersonnelNumber(db.Create(&employees).Error)
}
