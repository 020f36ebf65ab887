package httpapi

import "context"

func (h *handler) ListClients(ctx context.Context, request ListClientsRequestObject) (ListClientsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	clients, err := h.Sites.ListClients(ctx, manager.CompanyID, isTrue(request.Params.IncludeDeleted))
	return ListClients200JSONResponse(clients), err
}

func (h *handler) GetClient(ctx context.Context, request GetClientRequestObject) (GetClientResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	client, err := h.Sites.GetClient(ctx, manager.CompanyID, request.ID)
	return GetClient200JSONResponse(client), err
}

func (h *handler) CreateClient(ctx context.Context, request CreateClientRequestObject) (CreateClientResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	client, err := h.Sites.CreateClient(ctx, manager.CompanyID, request.Params.IdempotencyKey, *request.Body)
	return CreateClient201JSONResponse(client), err
}

func (h *handler) UpdateClient(ctx context.Context, request UpdateClientRequestObject) (UpdateClientResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	client, err := h.Sites.UpdateClient(ctx, manager.CompanyID, request.ID, *request.Body)
	return UpdateClient200JSONResponse(client), err
}

func (h *handler) DeleteClient(ctx context.Context, request DeleteClientRequestObject) (DeleteClientResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteClient204Response{}, h.Sites.DeleteClient(ctx, manager.CompanyID, request.ID)
}
