package httpapi

import (
	"mime"
	"net/http"

	"klarzeit/server/internal/download"
)

// downloadResponse streams a file. It is the response object of every operation that returns one.
type downloadResponse download.File

func (r downloadResponse) send(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.ContentType)
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.Name}))
	return r.Write(writer)
}

func (r downloadResponse) VisitExportEmployeeDataResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}

func (r downloadResponse) VisitExportTimesheetsResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}

func (r downloadResponse) VisitGetImportTemplateResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}

func (r downloadResponse) VisitGetInvoicePdfResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}

func (r downloadResponse) VisitGetInvoicePreviewResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}

func (r downloadResponse) VisitGetInvoiceXRechnungResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}

func (r downloadResponse) VisitGetTimesheetPdfResponse(writer http.ResponseWriter) error {
	return r.send(writer)
}
