package invoice

import (
	"strconv"

	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
)

// assignNumber marks invoice as issued today with the company's next number. The counter is a
// column and not a sequence, so a rollback leaves no gap.
func (s *Service) assignNumber(tx *gorm.DB, seller company.Company, invoice *Invoice) error {
	sequenceNumber := seller.InvoiceNumberStart
	if seller.LastInvoiceNumber != nil {
		sequenceNumber = *seller.LastInvoiceNumber + 1
	}
	invoice.Status = api.InvoiceStatusIssued
	invoice.SequenceNumber = &sequenceNumber
	invoice.Number = new(seller.InvoiceNumberPrefix + strconv.Itoa(sequenceNumber))
	invoice.IssueDate = new(seller.GetLocalDate(s.Now()))
	return tx.Model(&company.Company{ID: seller.ID}).Update("last_invoice_number", sequenceNumber).Error
}

// mapNumberCollision refuses a number that an earlier prefix has produced: "R1" and 1, "R" and 11.
func mapNumberCollision(err error, invoice *Invoice) error {
	if database.IsUniqueViolation(err, "invoices_number") {
		return apperror.Conflict("invoice_number_taken", "invoiceNumberPrefix gives a number that is in use").
			WithDetail("number", *invoice.Number)
	}
	return err
}
