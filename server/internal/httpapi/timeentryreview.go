package httpapi

import "context"

func (h *handler) GetReviewCounts(ctx context.Context, _ GetReviewCountsRequestObject) (GetReviewCountsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	counts, err := h.TimeEntries.GetReviewCounts(ctx, manager.CompanyID)
	return GetReviewCounts200JSONResponse(counts), err
}

func (h *handler) ListCorrectionRequests(ctx context.Context, request ListCorrectionRequestsRequestObject) (ListCorrectionRequestsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	page, err := h.TimeEntries.ListCorrectionRequests(ctx, manager.CompanyID, request.Params)
	return ListCorrectionRequests200JSONResponse(page), err
}

func (h *handler) AcceptCorrectionRequest(ctx context.Context, request AcceptCorrectionRequestRequestObject) (AcceptCorrectionRequestResponseObject, error) {
	ctx, author := getAuthorScope(ctx)
	entry, err := h.TimeEntries.AcceptCorrectionRequest(ctx, author, request.ID, *request.Body)
	return AcceptCorrectionRequest200JSONResponse(entry), err
}

func (h *handler) DeclineCorrectionRequest(ctx context.Context, request DeclineCorrectionRequestRequestObject) (DeclineCorrectionRequestResponseObject, error) {
	ctx, author := getAuthorScope(ctx)
	return DeclineCorrectionRequest204Response{}, h.TimeEntries.DeclineCorrectionRequest(ctx, author, request.ID, request.Body.Reason)
}

func (h *handler) ListRejectedOps(ctx context.Context, request ListRejectedOpsRequestObject) (ListRejectedOpsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	page, err := h.TimeEntries.ListRejectedOps(ctx, manager.CompanyID, request.Params)
	return ListRejectedOps200JSONResponse(page), err
}

func (h *handler) DismissRejectedOp(ctx context.Context, request DismissRejectedOpRequestObject) (DismissRejectedOpResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DismissRejectedOp204Response{}, h.TimeEntries.DismissRejectedOp(ctx, manager.CompanyID, request.ID)
}
