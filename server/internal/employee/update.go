package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/planversion"
)

// UpdateEmployee changes the fields that input holds. Deactivating revokes the employee's code.
func (s *Service) UpdateEmployee(ctx context.Context, companyID, id uuid.UUID, input api.EmployeeUpdate) (api.Employee, error) {
	var updated Employee
	var notifiedEmployeeIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if updated, err = Get(database.LockRows(tx), companyID, id); err != nil {
			return err
		}
		previous := updated
		patch.SetText(&updated.Name, input.Name)
		patch.SetValue(&updated.Language, input.Language)
		patch.SetText(&updated.PersonnelNumber, input.PersonnelNumber)
		patch.SetText(&updated.Phone, input.Phone)
		patch.SetValue(&updated.Active, input.Active)

		if updated.ToPhoneAPI() != previous.ToPhoneAPI() {
			if notifiedEmployeeIDs, err = planversion.Increment(tx, companyID, id); err != nil {
				return err
			}
		}
		if !updated.Active {
			if err := revokeCodes(tx, s.Now(), id); err != nil {
				return err
			}
		}
		return tx.Select("name", "language", "personnel_number", "phone", "active").Updates(&updated).Error
	})
	if err != nil {
		return api.Employee{}, mapTakenPersonnelNumber(err)
	}
	if !updated.Active {
		s.Events.NotifyAccessChanged(id)
	}
	s.Events.NotifyPhones(notifiedEmployeeIDs...)
	s.Events.NotifyManagers(companyID, api.LiveEventTypeEmployeesChanged)
	return s.GetEmployee(ctx, companyID, id)
}
