package httpapi

import "context"

func (h *handler) CreateAssignment(ctx context.Context, request CreateAssignmentRequestObject) (CreateAssignmentResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	assignment, err := h.Plans.CreateAssignment(ctx, manager.CompanyID, request.Params.IdempotencyKey, *request.Body)
	return CreateAssignment201JSONResponse(assignment), err
}

func (h *handler) UpdateAssignment(ctx context.Context, request UpdateAssignmentRequestObject) (UpdateAssignmentResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	assignment, err := h.Plans.UpdateAssignment(ctx, manager.CompanyID, request.ID, *request.Body)
	return UpdateAssignment200JSONResponse(assignment), err
}

func (h *handler) DeleteAssignment(ctx context.Context, request DeleteAssignmentRequestObject) (DeleteAssignmentResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteAssignment204Response{}, h.Plans.DeleteAssignment(ctx, manager.CompanyID, request.ID, request.Params.Version)
}

func (h *handler) RestoreAssignment(ctx context.Context, request RestoreAssignmentRequestObject) (RestoreAssignmentResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	assignment, err := h.Plans.RestoreAssignment(ctx, manager.CompanyID, request.ID)
	return RestoreAssignment200JSONResponse(assignment), err
}

func (h *handler) FindSubstitutes(ctx context.Context, request FindSubstitutesRequestObject) (FindSubstitutesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	substitutes, err := h.Plans.FindSubstitutes(ctx, manager.CompanyID, request.ID)
	return FindSubstitutes200JSONResponse(substitutes), err
}

func (h *handler) CreateAssignmentSeries(ctx context.Context, request CreateAssignmentSeriesRequestObject) (CreateAssignmentSeriesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	series, err := h.Plans.CreateSeries(ctx, manager.CompanyID, request.Params.IdempotencyKey, *request.Body)
	return CreateAssignmentSeries201JSONResponse(series), err
}

func (h *handler) GetAssignmentSeries(ctx context.Context, request GetAssignmentSeriesRequestObject) (GetAssignmentSeriesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	series, err := h.Plans.GetSeries(ctx, manager.CompanyID, request.ID)
	return GetAssignmentSeries200JSONResponse(series), err
}

func (h *handler) UpdateAssignmentSeries(ctx context.Context, request UpdateAssignmentSeriesRequestObject) (UpdateAssignmentSeriesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	series, err := h.Plans.UpdateSeries(ctx, manager.CompanyID, request.ID, *request.Body)
	return UpdateAssignmentSeries200JSONResponse(series), err
}

func (h *handler) EndAssignmentSeries(ctx context.Context, request EndAssignmentSeriesRequestObject) (EndAssignmentSeriesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return EndAssignmentSeries204Response{}, h.Plans.EndSeries(ctx, manager.CompanyID, request.ID, request.Params.From)
}

func (h *handler) CreateAbsence(ctx context.Context, request CreateAbsenceRequestObject) (CreateAbsenceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	absence, err := h.Plans.CreateAbsence(ctx, manager.CompanyID, request.Params.IdempotencyKey, *request.Body)
	return CreateAbsence201JSONResponse(absence), err
}

func (h *handler) GetAbsence(ctx context.Context, request GetAbsenceRequestObject) (GetAbsenceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	absence, err := h.Plans.GetAbsence(ctx, manager.CompanyID, request.ID)
	return GetAbsence200JSONResponse(absence), err
}

func (h *handler) UpdateAbsence(ctx context.Context, request UpdateAbsenceRequestObject) (UpdateAbsenceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	absence, err := h.Plans.UpdateAbsence(ctx, manager.CompanyID, request.ID, *request.Body)
	return UpdateAbsence200JSONResponse(absence), err
}

func (h *handler) DeleteAbsence(ctx context.Context, request DeleteAbsenceRequestObject) (DeleteAbsenceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteAbsence204Response{}, h.Plans.DeleteAbsence(ctx, manager.CompanyID, request.ID)
}

func (h *handler) GetSchedule(ctx context.Context, request GetScheduleRequestObject) (GetScheduleResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	schedule, err := h.Plans.GetSchedule(ctx, manager.CompanyID, request.Params.From, request.Params.To)
	return GetSchedule200JSONResponse(schedule), err
}

func (h *handler) GetTodaySchedule(ctx context.Context, _ GetTodayScheduleRequestObject) (GetTodayScheduleResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	schedule, err := h.Plans.GetTodaySchedule(ctx, manager.CompanyID)
	return GetTodaySchedule200JSONResponse(schedule), err
}

func (h *handler) CopyPreviousWeek(ctx context.Context, request CopyPreviousWeekRequestObject) (CopyPreviousWeekResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	result, err := h.Plans.CopyPreviousWeek(ctx, manager.CompanyID, request.Body.Date)
	return CopyPreviousWeek200JSONResponse(result), err
}
