package plan

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
)

const maxAbsenceDays = 366

// CreateAbsence records an absence. The employee's assignments stay, and need cover.
func (s *Service) CreateAbsence(ctx context.Context, companyID uuid.UUID, idempotencyKey *string, input api.AbsenceInput) (api.Absence, error) {
	var id uuid.UUID
	err := s.changePlan(ctx, companyID, func(tx *transaction) (err error) {
		request := idempotency.Request{CompanyID: companyID, Key: idempotencyKey, Input: input, Records: tx.db.Model(&Absence{})}
		id, err = idempotency.CreateOnce(tx.db, request, func() (uuid.UUID, error) { return tx.insertAbsence(input) })
		return err
	})
	if err != nil {
		return api.Absence{}, err
	}
	return s.GetAbsence(ctx, companyID, id)
}

func (tx *transaction) insertAbsence(input api.AbsenceInput) (uuid.UUID, error) {
	absence := Absence{ID: database.NewID(), CompanyID: tx.company.ID}
	if err := tx.applyAbsenceInput(&absence, input); err != nil {
		return uuid.Nil, err
	}
	return absence.ID, tx.db.Create(&absence).Error
}

// UpdateAbsence replaces the absence's values.
func (s *Service) UpdateAbsence(ctx context.Context, companyID, id uuid.UUID, input api.AbsenceInput) (api.Absence, error) {
	var absence Absence
	err := s.changePlan(ctx, companyID, func(tx *transaction) (err error) {
		if absence, err = findAbsence(tx.db, companyID, id); err != nil {
			return err
		}
		if err := requireVersion(absence.Version, input.Version); err != nil {
			return err
		}
		if err := tx.applyAbsenceInput(&absence, input); err != nil {
			return err
		}
		return tx.db.Updates(&absence).Error
	})
	return absence.ToAPI(), err
}

// DeleteAbsence removes the absence. Substitutes keep the assignments that they were given.
func (s *Service) DeleteAbsence(ctx context.Context, companyID, id uuid.UUID) error {
	return s.changePlan(ctx, companyID, func(tx *transaction) error {
		absence, err := findAbsence(tx.db, companyID, id)
		if err != nil {
			return err
		}
		if err := tx.incrementPlanVersions(absence.EmployeeID); err != nil {
			return err
		}
		return tx.db.Delete(&absence).Error
	})
}

func (tx *transaction) applyAbsenceInput(absence *Absence, input api.AbsenceInput) error {
	if input.EmployeeID != absence.EmployeeID || absence.Version == 0 {
		if err := tx.requireActiveEmployees("employeeId", input.EmployeeID); err != nil {
			return err
		}
	}
	if err := tx.incrementPlanVersions(absence.EmployeeID, input.EmployeeID); err != nil {
		return err
	}
	absence.EmployeeID, absence.Kind = input.EmployeeID, input.Kind
	absence.FirstDate, absence.LastDate = input.FirstDate, input.LastDate
	absence.Version++
	return cmp.Or(
		calendar.ValidateRange(input.FirstDate, input.LastDate, maxAbsenceDays, "lastDate"),
		tx.requireNoOtherAbsence(*absence),
	)
}

func (tx *transaction) requireNoOtherAbsence(absence Absence) error {
	query := tx.db.Where("employee_id = ? AND id <> ?", absence.EmployeeID, absence.ID)
	others, err := ListAbsences(query, absence.CompanyID, absence.FirstDate, absence.LastDate)
	if err != nil || len(others) == 0 {
		return err
	}
	other := others[0]
	message := fmt.Sprintf("the employee is already absent from %s to %s", other.FirstDate, other.LastDate)
	return apperror.Conflict("absence_overlap", message).
		WithDetail("firstDate", other.FirstDate).WithDetail("lastDate", other.LastDate)
}
