package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/company"
	"klarzeit/server/internal/invoice/document"
	"klarzeit/server/internal/site"
)

// Files is a row of invoice_files.
type Files struct {
	InvoiceID uuid.UUID
	PDF       []byte
	XRechnung []byte `gorm:"column:xrechnung"`
	// BaseName is the name of both files, without an extension.
	BaseName string `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (Files) TableName() string { return "invoice_files" }

// GetFiles returns the files that were stored when the invoice was issued.
func (s *Service) GetFiles(ctx context.Context, companyID, id uuid.UUID) (Files, error) {
	db := s.DB.WithContext(ctx)
	invoice, err := findInvoice(db.Omit("entries"), companyID, id)
	if err != nil {
		return Files{}, err
	}
	if err := invoice.checkIssued(); err != nil {
		return Files{}, err
	}
	issued, err := loadDocument(db, &invoice)
	if err != nil {
		return Files{}, err
	}
	return loadFiles(db, id, issued)
}

// RenderPreview returns the draft as a PDF with the current names and addresses, and no number.
func (s *Service) RenderPreview(ctx context.Context, companyID, id uuid.UUID) (Files, error) {
	db := s.DB.WithContext(ctx)
	draft, err := findInvoice(db, companyID, id)
	if err != nil {
		return Files{}, err
	}
	if err := draft.checkDraft(); err != nil {
		return Files{}, err
	}
	seller, err := company.Get(db, companyID)
	if err != nil {
		return Files{}, err
	}
	client, err := site.FindClient(db, companyID, draft.ClientID)
	if err != nil {
		return Files{}, err
	}
	today := seller.GetLocalDate(s.Now())
	preview := document.Document{
		Content: draft.Content, Parties: *getParties(seller, client),
		IssueDate: today, DueDate: new(today.AddDays(seller.PaymentTermDays)),
	}
	file, err := s.renderPDF(preview, seller)
	return Files{PDF: file, BaseName: preview.GetFileBaseName()}, err
}

func (s *Service) storeFiles(tx *gorm.DB, seller company.Company, invoice *Invoice) error {
	issued, err := loadDocument(tx, invoice)
	if err != nil {
		return err
	}
	files := Files{InvoiceID: invoice.ID}
	if files.PDF, err = s.renderPDF(issued, seller); err != nil {
		return err
	}
	if files.XRechnung, err = issued.RenderXRechnung(); err != nil {
		return err
	}
	return tx.Create(&files).Error
}

func (s *Service) renderPDF(source document.Document, seller company.Company) ([]byte, error) {
	logo, err := seller.ReadLogo(s.Config.DataDir)
	if err != nil {
		return nil, err
	}
	return source.RenderPDF(document.PDFOptions{Logo: logo, Zone: seller.Zone, CreatedAt: s.Now()})
}

func loadFiles(db *gorm.DB, invoiceID uuid.UUID, issued document.Document) (Files, error) {
	files := Files{BaseName: issued.GetFileBaseName()}
	err := db.Take(&files, "invoice_id = ?", invoiceID).Error
	return files, err
}

// loadDocument returns what the files and the mail of an issued invoice say.
func loadDocument(db *gorm.DB, invoice *Invoice) (document.Document, error) {
	issued := document.Document{
		Content: invoice.Content, Parties: *invoice.Parties,
		Number: *invoice.Number, IssueDate: *invoice.IssueDate, DueDate: invoice.DueDate,
	}
	if invoice.CancelsInvoiceID == nil {
		return issued, nil
	}
	issued.Cancels = &document.Reference{}
	err := db.Model(&Invoice{}).Take(issued.Cancels, "id = ?", invoice.CancelsInvoiceID).Error
	return issued, err
}
