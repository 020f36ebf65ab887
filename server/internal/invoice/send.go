package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/site"
)

// SendInvoice queues a mail with both stored files to the client's current address.
func (s *Service) SendInvoice(ctx context.Context, companyID, id uuid.UUID) (api.Invoice, error) {
	queued, err := s.updateInvoice(ctx, companyID, id, func(tx *gorm.DB, seller company.Company, invoice *Invoice) error {
		if err := invoice.checkInForce(); err != nil {
			return err
		}
		client, err := site.FindClient(tx, companyID, invoice.ClientID)
		if err != nil {
			return err
		}
		if client.Email == "" {
			return apperror.Conflict("client_email_missing", "the client has no email")
		}
		if err := checkNoMailPending(tx, invoice, client.Email); err != nil {
			return err
		}
		message, err := composeMail(tx, invoice)
		if err != nil {
			return err
		}
		message.Recipient, message.ReplyTo = client.Email, seller.Email
		mailID, err := s.Outbox.Enqueue(tx, message)
		if err != nil {
			return err
		}
		return tx.Model(invoice).Update("mail_id", mailID).Error
	})
	if err == nil {
		s.Jobs.Trigger(mail.SendJobName)
	}
	return queued, err
}

// checkNoMailPending stops a repeated request from sending twice. A corrected address may go ahead.
func checkNoMailPending(tx *gorm.DB, invoice *Invoice, recipient string) error {
	var pendingCount int64
	err := tx.Model(&mail.OutgoingMail{}).
		Where("id = ? AND recipient = ? AND status = ?", invoice.MailID, recipient, mail.StatusPending).
		Count(&pendingCount).Error
	if pendingCount > 0 {
		return apperror.Conflict("mail_pending", "the previous mail of the invoice is still pending")
	}
	return err
}

func composeMail(tx *gorm.DB, invoice *Invoice) (mail.Message, error) {
	issued, err := loadDocument(tx, invoice)
	if err != nil {
		return mail.Message{}, err
	}
	files, err := loadFiles(tx, invoice.ID, issued)
	return mail.Message{
		Subject: issued.GetMailSubject(),
		Body:    issued.GetMailBody(),
		Attachments: []mail.Attachment{
			{FileName: files.BaseName + ".pdf", Content: files.PDF},
			{FileName: files.BaseName + ".xml", Content: files.XRechnung},
		},
	}, err
}
