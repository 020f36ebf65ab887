package httpapi

import "context"

func (h *handler) ListManagers(ctx context.Context, _ ListManagersRequestObject) (ListManagersResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	list, err := h.Accounts.ListManagers(ctx, manager.CompanyID)
	return ListManagers200JSONResponse(list), err
}

func (h *handler) RemoveManager(ctx context.Context, request RemoveManagerRequestObject) (RemoveManagerResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return RemoveManager204Response{}, h.Accounts.RemoveManager(ctx, manager, request.ID)
}

func (h *handler) InviteManager(ctx context.Context, request InviteManagerRequestObject) (InviteManagerResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	invitation, err := h.Accounts.InviteManager(ctx, manager, *request.Body)
	return InviteManager201JSONResponse(invitation), err
}

func (h *handler) RevokeInvitation(ctx context.Context, request RevokeInvitationRequestObject) (RevokeInvitationResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return RevokeInvitation204Response{}, h.Accounts.RevokeInvitation(ctx, manager.CompanyID, request.ID)
}
