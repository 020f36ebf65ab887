package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/company"
	"klarzeit/server/internal/download"
	"klarzeit/server/internal/invoice/document"
)

// storedFiles is a row of invoice_files.
type storedFiles struct {
	InvoiceID uuid.UUID
	PDF       []byte
	XRechnung []byte `gorm:"column:xrechnung"`
	// BaseName is the name of both files, without an extension.
	BaseName string `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (storedFiles) TableName() string { return "invoice_files" }

// GetPDF returns the PDF that was stored when the invoice was issued.
func (s *Service) GetPDF(ctx context.Context, companyID, id uuid.UUID) (download.File, error) {
	files, err := s.getStoredFiles(ctx, companyID, id)
	return download.NewFile(files.BaseName+".pdf", download.ContentTypePDF, files.PDF), err
}

// GetXRechnung returns the XRechnung that was stored when the invoice was issued.
func (s *Service) GetXRechnung(ctx context.Context, companyID, id uuid.UUID) (download.File, error) {
	files, err := s.getStoredFiles(ctx, companyID, id)
	return download.NewFile(files.BaseName+".xml", "application/xml", files.XRechnung), err
}

func (s *Service) getStoredFiles(ctx context.Context, companyID, id uuid.UUID) (storedFiles, error) {
	db := s.DB.WithContext(ctx)
	invoice, err := findInvoice(db.Omit("entries"), companyID, id)
	if err != nil {
		return storedFiles{}, err
	}
	if err := invoice.checkIssued(); err != nil {
		return storedFiles{}, err
	}
	issued, err := loadDocument(db, &invoice)
	if err != nil {
		return storedFiles{}, err
	}
	return loadFiles(db, id, issued)
}

func (s *Service) storeFiles(tx *gorm.DB, seller company.Company, invoice *Invoice) error {
	issued, err := loadDocument(tx, invoice)
	if err != nil {
		return err
	}
	files := storedFiles{InvoiceID: invoice.ID}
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

func loadFiles(db *gorm.DB, invoiceID uuid.UUID, issued document.Document) (storedFiles, error) {
	files := storedFiles{BaseName: issued.GetFileBaseName()}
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
