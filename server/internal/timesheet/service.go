// Package timesheet reports each employee's month.
package timesheet

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/download"
	"klarzeit/server/internal/platform"
)

// Service implements the timesheet operations. Each month parameter is a validated YYYY-MM.
type Service struct {
	platform.Dependencies
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListTimesheets returns the month's totals per employee.
func (s *Service) ListTimesheets(ctx context.Context, companyID uuid.UUID, month string) ([]api.TimesheetSummary, error) {
	report, err := s.loadReport(ctx, companyID, month, nil)
	summaries := make([]api.TimesheetSummary, len(report.timesheets))
	for index, timesheet := range report.timesheets {
		summaries[index] = timesheet.Summary
	}
	return summaries, err
}

// GetTimesheet returns the month of a current or former employee.
func (s *Service) GetTimesheet(ctx context.Context, companyID, employeeID uuid.UUID, month string) (api.Timesheet, error) {
	report, err := s.loadEmployeeReport(ctx, companyID, employeeID, month)
	if err != nil {
		return api.Timesheet{}, err
	}
	return report.timesheets[0], nil
}

// GetTimesheetPDF returns the month of a current or former employee as a PDF.
func (s *Service) GetTimesheetPDF(ctx context.Context, companyID, employeeID uuid.UUID, month string) (download.File, error) {
	report, err := s.loadEmployeeReport(ctx, companyID, employeeID, month)
	if err != nil {
		return download.File{}, err
	}
	return report.createPDF(report.timesheets[0]), nil
}

// ExportTimesheets returns the month of all employees as one file.
func (s *Service) ExportTimesheets(ctx context.Context, companyID uuid.UUID, month string, format api.TimesheetExportFormat) (download.File, error) {
	report, err := s.loadReport(ctx, companyID, month, nil)
	switch {
	case err != nil:
		return download.File{}, err
	case format == api.TimesheetExportFormatCsv:
		return report.createCSV(), nil
	case format == api.TimesheetExportFormatXlsx:
		return report.createXLSX(), nil
	default:
		return report.createPDFArchive(), nil
	}
}

func (s *Service) loadEmployeeReport(ctx context.Context, companyID, employeeID uuid.UUID, month string) (report, error) {
	loaded, err := s.loadReport(ctx, companyID, month, &employeeID)
	if err == nil && len(loaded.timesheets) == 0 {
		err = apperror.NotFound("employee")
	}
	return loaded, err
}
