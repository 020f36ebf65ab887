package httpapi

import "context"

func (h *handler) ListInvoices(ctx context.Context, request ListInvoicesRequestObject) (ListInvoicesResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	list, err := h.Invoices.ListInvoices(ctx, manager.CompanyID, request.Params)
	return ListInvoices200JSONResponse(list), err
}

func (h *handler) ListUnbilledTime(ctx context.Context, request ListUnbilledTimeRequestObject) (ListUnbilledTimeResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	items, err := h.Invoices.ListUnbilledTime(ctx, manager.CompanyID, request.Params.From, request.Params.To)
	return ListUnbilledTime200JSONResponse{Items: items}, err
}

func (h *handler) CreateInvoiceDraft(ctx context.Context, request CreateInvoiceDraftRequestObject) (CreateInvoiceDraftResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	draft, err := h.Invoices.CreateDraft(ctx, manager.CompanyID, *request.Body)
	return CreateInvoiceDraft201JSONResponse(draft), err
}

func (h *handler) CreateInvoiceDrafts(ctx context.Context, request CreateInvoiceDraftsRequestObject) (CreateInvoiceDraftsResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	drafts, err := h.Invoices.CreateDraftsForAllClients(ctx, manager.CompanyID, *request.Body)
	return CreateInvoiceDrafts201JSONResponse{Items: drafts}, err
}

func (h *handler) GetInvoice(ctx context.Context, request GetInvoiceRequestObject) (GetInvoiceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	invoice, err := h.Invoices.GetInvoice(ctx, manager.CompanyID, request.ID)
	return GetInvoice200JSONResponse(invoice), err
}

func (h *handler) GetInvoiceReview(ctx context.Context, request GetInvoiceReviewRequestObject) (GetInvoiceReviewResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	review, err := h.Invoices.GetReview(ctx, manager.CompanyID, request.ID)
	return GetInvoiceReview200JSONResponse(review), err
}

func (h *handler) RefreshInvoiceDraft(ctx context.Context, request RefreshInvoiceDraftRequestObject) (RefreshInvoiceDraftResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	draft, err := h.Invoices.RefreshDraft(ctx, manager.CompanyID, request.ID, *request.Body)
	return RefreshInvoiceDraft200JSONResponse(draft), err
}

func (h *handler) DeleteInvoiceDraft(ctx context.Context, request DeleteInvoiceDraftRequestObject) (DeleteInvoiceDraftResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	return DeleteInvoiceDraft204Response{}, h.Invoices.DeleteDraft(ctx, manager.CompanyID, request.ID)
}

func (h *handler) IssueInvoice(ctx context.Context, request IssueInvoiceRequestObject) (IssueInvoiceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	invoice, err := h.Invoices.IssueInvoice(ctx, manager.CompanyID, request.ID, request.Params.Version)
	return IssueInvoice200JSONResponse(invoice), err
}

func (h *handler) CancelInvoice(ctx context.Context, request CancelInvoiceRequestObject) (CancelInvoiceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	cancellation, err := h.Invoices.CancelInvoice(ctx, manager.CompanyID, request.ID)
	return CancelInvoice201JSONResponse(cancellation), err
}

func (h *handler) MarkInvoicePaid(ctx context.Context, request MarkInvoicePaidRequestObject) (MarkInvoicePaidResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	invoice, err := h.Invoices.MarkPaid(ctx, manager.CompanyID, request.ID, request.Body.PaidOn)
	return MarkInvoicePaid200JSONResponse(invoice), err
}

func (h *handler) MarkInvoiceUnpaid(ctx context.Context, request MarkInvoiceUnpaidRequestObject) (MarkInvoiceUnpaidResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	invoice, err := h.Invoices.MarkUnpaid(ctx, manager.CompanyID, request.ID)
	return MarkInvoiceUnpaid200JSONResponse(invoice), err
}

func (h *handler) SendInvoice(ctx context.Context, request SendInvoiceRequestObject) (SendInvoiceResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	invoice, err := h.Invoices.SendInvoice(ctx, manager.CompanyID, request.ID)
	return SendInvoice202JSONResponse(invoice), err
}

func (h *handler) GetInvoicePreview(ctx context.Context, request GetInvoicePreviewRequestObject) (GetInvoicePreviewResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	file, err := h.Invoices.RenderPreview(ctx, manager.CompanyID, request.ID)
	return downloadResponse(file), err
}

func (h *handler) GetInvoicePdf(ctx context.Context, request GetInvoicePdfRequestObject) (GetInvoicePdfResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	file, err := h.Invoices.GetPDF(ctx, manager.CompanyID, request.ID)
	return downloadResponse(file), err
}

func (h *handler) GetInvoiceXRechnung(ctx context.Context, request GetInvoiceXRechnungRequestObject) (GetInvoiceXRechnungResponseObject, error) {
	ctx, manager := getManagerScope(ctx)
	file, err := h.Invoices.GetXRechnung(ctx, manager.CompanyID, request.ID)
	return downloadResponse(file), err
}
