package httpapi

import "context"

func (h *handler) ListEmployees(ctx context.Context, request ListEmployeesRequestObject) (ListEmployeesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	employees, err := h.Employees.ListEmployees(ctx, manager.CompanyID, isTrue(request.Params.IncludeDeleted))
	return ListEmployees200JSONResponse(employees), err
}

func (h *handler) GetEmployee(ctx context.Context, request GetEmployeeRequestObject) (GetEmployeeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	employee, err := h.Employees.GetEmployee(ctx, manager.CompanyID, request.ID)
	return GetEmployee200JSONResponse(employee), err
}

func (h *handler) CreateEmployee(ctx context.Context, request CreateEmployeeRequestObject) (CreateEmployeeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	employee, err := h.Employees.CreateEmployee(ctx, manager.CompanyID, request.Params.IdempotencyKey, *request.Body)
	return CreateEmployee201JSONResponse(employee), err
}

func (h *handler) UpdateEmployee(ctx context.Context, request UpdateEmployeeRequestObject) (UpdateEmployeeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	employee, err := h.Employees.UpdateEmployee(ctx, manager.CompanyID, request.ID, *request.Body)
	return UpdateEmployee200JSONResponse(employee), err
}

func (h *handler) DeleteEmployee(ctx context.Context, request DeleteEmployeeRequestObject) (DeleteEmployeeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteEmployee204Response{}, h.Employees.DeleteEmployee(ctx, manager.CompanyID, request.ID)
}

func (h *handler) PreviewEmployeeDeletion(ctx context.Context, request PreviewEmployeeDeletionRequestObject) (PreviewEmployeeDeletionResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	preview, err := h.Employees.PreviewDeletion(ctx, manager.CompanyID, request.ID)
	return PreviewEmployeeDeletion200JSONResponse(preview), err
}

func isTrue(parameter *bool) bool {
	return parameter != nil && *parameter
}
