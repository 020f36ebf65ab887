package httpapi

import (
	"context"

	"klarzeit/server/internal/importer"
)

func (h *handler) PreviewImport(ctx context.Context, request PreviewImportRequestObject) (PreviewImportResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	upload, err := readUpload(request.Body, importer.MaxFileBytes)
	if err != nil {
		return nil, err
	}
	report, err := h.Imports.Preview(ctx, manager.CompanyID, request.Kind, upload)
	return PreviewImport200JSONResponse(report), err
}

func (h *handler) RunImport(ctx context.Context, request RunImportRequestObject) (RunImportResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	upload, err := readUpload(request.Body, importer.MaxFileBytes)
	if err != nil {
		return nil, err
	}
	report, err := h.Imports.Import(ctx, manager.CompanyID, request.Kind, upload)
	return RunImport200JSONResponse(report), err
}

func (h *handler) GetImportTemplate(_ context.Context, request GetImportTemplateRequestObject) (GetImportTemplateResponseObject, error) {
	file, err := importer.CreateTemplate(request.Kind, request.Params.Language)
	return downloadResponse(file), err
}
