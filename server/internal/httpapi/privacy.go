package httpapi

import "context"

func (h *handler) ExportEmployeeData(ctx context.Context, request ExportEmployeeDataRequestObject) (ExportEmployeeDataResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	file, err := h.Privacy.ExportEmployeeData(ctx, manager.CompanyID, request.ID)
	return downloadResponse(file), err
}
