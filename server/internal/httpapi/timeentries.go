package httpapi

import (
	"context"

	"klarzeit/server/internal/timeentry"
)

func getAuthorScope(ctx context.Context) (context.Context, timeentry.Author) {
	ctx, manager := getManagerScope(ctx)
	return ctx, timeentry.Author{CompanyID: manager.CompanyID, ManagerID: manager.ManagerID}
}

func (h *handler) ListTimeEntries(ctx context.Context, request ListTimeEntriesRequestObject) (ListTimeEntriesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	page, err := h.TimeEntries.ListTimeEntries(ctx, manager.CompanyID, request.Params)
	return ListTimeEntries200JSONResponse(page), err
}

func (h *handler) GetTimeEntry(ctx context.Context, request GetTimeEntryRequestObject) (GetTimeEntryResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	entry, err := h.TimeEntries.GetTimeEntry(ctx, manager.CompanyID, request.ID)
	return GetTimeEntry200JSONResponse(entry), err
}

func (h *handler) CreateTimeEntry(ctx context.Context, request CreateTimeEntryRequestObject) (CreateTimeEntryResponseObject, error) {
	ctx, author := getAuthorScope(ctx)
	entry, err := h.TimeEntries.CreateTimeEntry(ctx, author, request.Params.IdempotencyKey, *request.Body)
	return CreateTimeEntry201JSONResponse(entry), err
}

func (h *handler) CorrectTimeEntry(ctx context.Context, request CorrectTimeEntryRequestObject) (CorrectTimeEntryResponseObject, error) {
	ctx, author := getAuthorScope(ctx)
	entry, err := h.TimeEntries.CorrectTimeEntry(ctx, author, request.ID, *request.Body)
	return CorrectTimeEntry200JSONResponse(entry), err
}

func (h *handler) VoidTimeEntry(ctx context.Context, request VoidTimeEntryRequestObject) (VoidTimeEntryResponseObject, error) {
	ctx, author := getAuthorScope(ctx)
	entry, err := h.TimeEntries.VoidTimeEntry(ctx, author, request.ID, *request.Body)
	return VoidTimeEntry200JSONResponse(entry), err
}

func (h *handler) ReviewTimeEntry(ctx context.Context, request ReviewTimeEntryRequestObject) (ReviewTimeEntryResponseObject, error) {
	ctx, author := getAuthorScope(ctx)
	entry, err := h.TimeEntries.ReviewTimeEntry(ctx, author, request.ID, *request.Body)
	return ReviewTimeEntry200JSONResponse(entry), err
}
