package httpapi

import (
	"context"

	"klarzeit/server/internal/api"
)

func (h *handler) ListTimesheets(ctx context.Context, request ListTimesheetsRequestObject) (ListTimesheetsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	summaries, err := h.Timesheets.ListTimesheets(ctx, manager.CompanyID, request.Params.Month)
	return ListTimesheets200JSONResponse(api.TimesheetList{Items: summaries}), err
}

func (h *handler) GetTimesheet(ctx context.Context, request GetTimesheetRequestObject) (GetTimesheetResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	timesheet, err := h.Timesheets.GetTimesheet(ctx, manager.CompanyID, request.ID, request.Params.Month)
	return GetTimesheet200JSONResponse(timesheet), err
}

func (h *handler) GetTimesheetPdf(ctx context.Context, request GetTimesheetPdfRequestObject) (GetTimesheetPdfResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	file, err := h.Timesheets.GetTimesheetPDF(ctx, manager.CompanyID, request.ID, request.Params.Month)
	return downloadResponse(file), err
}

func (h *handler) ExportTimesheets(ctx context.Context, request ExportTimesheetsRequestObject) (ExportTimesheetsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	file, err := h.Timesheets.ExportTimesheets(ctx, manager.CompanyID, request.Params.Month, request.Params.Format)
	return downloadResponse(file), err
}
