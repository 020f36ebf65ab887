package invoice

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/company"
	"klarzeit/server/internal/download"
	"klarzeit/server/internal/invoice/document"
	"klarzeit/server/internal/site"
)

// RenderPreview returns the draft as a PDF with the current names and addresses, and no number.
func (s *Service) RenderPreview(ctx context.Context, companyID, id uuid.UUID) (download.File, error) {
	db := s.DB.WithContext(ctx)
	draft, err := findInvoice(db, companyID, id)
	if err != nil {
		return download.File{}, err
	}
	if err := draft.checkDraft(); err != nil {
		return download.File{}, err
	}
	seller, err := company.Get(db, companyID)
	if err != nil {
		return download.File{}, err
	}
	client, err := site.FindClient(db, companyID, draft.ClientID)
	if err != nil {
		return download.File{}, err
	}
	today := seller.GetLocalDate(s.Now())
	preview := document.Document{
		Content: draft.Content, Parties: *getParties(seller, client),
		IssueDate: today, DueDate: new(today.AddDays(seller.PaymentTermDays)),
	}
	content, err := s.renderPDF(preview, seller)
	return download.NewFile(preview.GetFileBaseName()+".pdf", download.ContentTypePDF, content), err
}
