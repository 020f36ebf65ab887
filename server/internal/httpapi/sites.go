package httpapi

import "context"

func (h *handler) ListSites(ctx context.Context, request ListSitesRequestObject) (ListSitesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	sites, err := h.Sites.ListSites(ctx, manager.CompanyID, isTrue(request.Params.IncludeDeleted))
	return ListSites200JSONResponse(sites), err
}

func (h *handler) GetSite(ctx context.Context, request GetSiteRequestObject) (GetSiteResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	site, err := h.Sites.GetSite(ctx, manager.CompanyID, request.ID)
	return GetSite200JSONResponse(site), err
}

func (h *handler) CreateSite(ctx context.Context, request CreateSiteRequestObject) (CreateSiteResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	site, err := h.Sites.CreateSite(ctx, manager.CompanyID, request.Params.IdempotencyKey, *request.Body)
	return CreateSite201JSONResponse(site), err
}

func (h *handler) UpdateSite(ctx context.Context, request UpdateSiteRequestObject) (UpdateSiteResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	site, err := h.Sites.UpdateSite(ctx, manager.CompanyID, request.ID, *request.Body)
	return UpdateSite200JSONResponse(site), err
}

func (h *handler) DeleteSite(ctx context.Context, request DeleteSiteRequestObject) (DeleteSiteResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteSite204Response{}, h.Sites.DeleteSite(ctx, manager.CompanyID, request.ID)
}

func (h *handler) PreviewSiteDeletion(ctx context.Context, request PreviewSiteDeletionRequestObject) (PreviewSiteDeletionResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	preview, err := h.Sites.PreviewDeletion(ctx, manager.CompanyID, request.ID)
	return PreviewSiteDeletion200JSONResponse(preview), err
}

func (h *handler) DeleteSiteRate(ctx context.Context, request DeleteSiteRateRequestObject) (DeleteSiteRateResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteSiteRate204Response{}, h.Sites.DeleteRate(ctx, manager.CompanyID, request.ID, request.ValidFrom)
}

func (h *handler) SearchAddress(ctx context.Context, request SearchAddressRequestObject) (SearchAddressResponseObject, error) {
	ctx, _ = getManagerScope(ctx)
	matches, err := h.Sites.SearchAddress(ctx, request.Body.Address)
	return SearchAddress200JSONResponse(matches), err
}
