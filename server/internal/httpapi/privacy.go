package httpapi

import "context"

func (h *handler) ExportEmployeeData(ctx context.Context, request ExportEmployeeDataRequestObject) (ExportEmployeeDataResponseObject, error) {
	c := getGinContext(ctx)
	ctx, manager := getManagerScope(ctx)
	file, err := h.Privacy.ExportEmployeeData(ctx, manager.CompanyID, request.ID)
	if err != nil {
		return nil, err
	}
	return nil, sendDownload(c.Writer, file)
}
