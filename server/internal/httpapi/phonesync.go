package httpapi

import "context"

func (h *handler) PushSyncOps(ctx context.Context, request PushSyncOpsRequestObject) (PushSyncOpsResponseObject, error) {
	ctx, phone := getPhoneScope(ctx)
	response, err := h.PhoneSync.PushOps(ctx, phone, *request.Body)
	return PushSyncOps200JSONResponse(response), err
}

func (h *handler) GetPlan(ctx context.Context, request GetPlanRequestObject) (GetPlanResponseObject, error) {
	ctx, phone := getPhoneScope(ctx)
	plan, etag, err := h.PhonePlans.GetPlan(ctx, phone, request.Params)
	if plan == nil {
		return GetPlan304Response{Headers: GetPlan304ResponseHeaders{ETag: etag}}, err
	}
	return GetPlan200JSONResponse{Body: *plan, Headers: GetPlan200ResponseHeaders{ETag: etag}}, err
}
