package httpapi

import (
	"bytes"
	"context"
)

const maxLogoBytes = 2 << 20

func (h *handler) GetCompany(ctx context.Context, _ GetCompanyRequestObject) (GetCompanyResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	company, err := h.Companies.GetCompany(ctx, manager.CompanyID)
	return GetCompany200JSONResponse(company), err
}

func (h *handler) UpdateCompany(ctx context.Context, request UpdateCompanyRequestObject) (UpdateCompanyResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	company, err := h.Companies.UpdateCompany(ctx, manager.CompanyID, *request.Body)
	if err == nil && (request.Body.FederalState != nil || request.Body.CustomHolidays != nil) {
		err = h.Plans.RefreshSeries(ctx, manager.CompanyID) // package company can't import plan
	}
	return UpdateCompany200JSONResponse(company), err
}

func (h *handler) GetCompanyLogo(ctx context.Context, _ GetCompanyLogoRequestObject) (GetCompanyLogoResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	logo, err := h.Companies.GetLogo(ctx, manager.CompanyID)
	return GetCompanyLogo200ImagePngResponse{Body: bytes.NewReader(logo)}, err
}

func (h *handler) UploadCompanyLogo(ctx context.Context, request UploadCompanyLogoRequestObject) (UploadCompanyLogoResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	upload, err := readUpload(request.Body, maxLogoBytes)
	if err != nil {
		return nil, err
	}
	company, err := h.Companies.UploadLogo(ctx, manager.CompanyID, upload)
	return UploadCompanyLogo200JSONResponse(company), err
}

func (h *handler) DeleteCompanyLogo(ctx context.Context, _ DeleteCompanyLogoRequestObject) (DeleteCompanyLogoResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteCompanyLogo204Response{}, h.Companies.DeleteLogo(ctx, manager.CompanyID)
}
