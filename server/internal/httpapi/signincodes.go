package httpapi

import "context"

func (h *handler) IssueSignInCode(ctx context.Context, request IssueSignInCodeRequestObject) (IssueSignInCodeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	codes, err := h.Employees.IssueCodes(ctx, manager.CompanyID, request.ID)
	if err != nil {
		return nil, err
	}
	return IssueSignInCode201JSONResponse(codes[0]), nil
}

func (h *handler) IssueSignInCodes(ctx context.Context, request IssueSignInCodesRequestObject) (IssueSignInCodesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	codes, err := h.Employees.IssueCodes(ctx, manager.CompanyID, request.Body.EmployeeIds...)
	return IssueSignInCodes201JSONResponse{Items: codes}, err
}

func (h *handler) RevokeSignInCode(ctx context.Context, request RevokeSignInCodeRequestObject) (RevokeSignInCodeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return RevokeSignInCode204Response{}, h.Employees.RevokeCode(ctx, manager.CompanyID, request.ID)
}

func (h *handler) SignInWithCode(ctx context.Context, request SignInWithCodeRequestObject) (SignInWithCodeResponseObject, error) {
	ctx, clientIP := getPublicScope(ctx)
	session, err := h.Employees.SignIn(ctx, *request.Body, clientIP)
	return SignInWithCode200JSONResponse(session), err
}
