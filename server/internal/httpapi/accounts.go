package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"klarzeit/server/internal/account"
	"klarzeit/server/internal/api"
)

func (h *handler) RegisterCompany(ctx context.Context, request RegisterCompanyRequestObject) (RegisterCompanyResponseObject, error) {
	c := getGinContext(ctx)
	ctx, clientIP := getPublicScope(ctx)
	manager, err := h.Accounts.Register(ctx, *request.Body, clientIP)
	if err != nil {
		return nil, err
	}
	session, err := h.openSession(c, manager)
	return RegisterCompany201JSONResponse(session), err
}

func (h *handler) SignInManager(ctx context.Context, request SignInManagerRequestObject) (SignInManagerResponseObject, error) {
	c := getGinContext(ctx)
	ctx, clientIP := getPublicScope(ctx)
	manager, err := h.Accounts.SignIn(ctx, *request.Body, clientIP)
	if err != nil {
		return nil, err
	}
	session, err := h.openSession(c, manager)
	return SignInManager200JSONResponse(session), err
}

func (h *handler) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	c := getGinContext(ctx)
	ctx, _ = getPublicScope(ctx)
	manager, err := h.Accounts.ResetPassword(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	session, err := h.openSession(c, manager)
	return ResetPassword200JSONResponse(session), err
}

func (h *handler) AcceptInvitation(ctx context.Context, request AcceptInvitationRequestObject) (AcceptInvitationResponseObject, error) {
	c := getGinContext(ctx)
	ctx, _ = getPublicScope(ctx)
	manager, err := h.Accounts.AcceptInvitation(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	session, err := h.openSession(c, manager)
	return AcceptInvitation201JSONResponse(session), err
}

func (h *handler) openSession(c *gin.Context, manager account.Principal) (api.Session, error) {
	if err := writeSessionCookie(c, manager.SessionID); err != nil {
		return api.Session{}, err
	}
	return h.Accounts.GetSession(c.Request.Context(), manager)
}

func (h *handler) SignOutManager(ctx context.Context, _ SignOutManagerRequestObject) (SignOutManagerResponseObject, error) {
	c := getGinContext(ctx)
	ctx, manager := getManagerScope(ctx)
	if err := h.Accounts.SignOut(ctx, manager); err != nil {
		return nil, err
	}
	return SignOutManager204Response{}, deleteSessionCookie(c, h.dependencies.Config)
}

func (h *handler) GetSession(ctx context.Context, _ GetSessionRequestObject) (GetSessionResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	session, err := h.Accounts.GetSession(ctx, manager)
	return GetSession200JSONResponse(session), err
}

func (h *handler) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, manager, *request.Body)
}

func (h *handler) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	ctx, clientIP := getPublicScope(ctx)
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, *request.Body, clientIP)
}
