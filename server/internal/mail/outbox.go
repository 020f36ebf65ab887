// Package mail stores outgoing mail in PostgreSQL and sends it over SMTP as a job.
package mail

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/config"
	"klarzeit/server/internal/database"
)

// SendJobName is the job to trigger after the transaction of Enqueue has committed.
const SendJobName = "send_mails"

// The values of outgoing_mails.status.
const (
	StatusPending = "pending"
	StatusSent    = "sent"
	StatusFailed  = "failed"
)

// Message is a plain-text mail, so users' text needs no escaping.
type Message struct {
	Recipient   string
	ReplyTo     string
	Subject     string
	Body        string
	Attachments []Attachment `gorm:"serializer:json"`
}

// Attachment is a file of a Message.
type Attachment struct {
	FileName string `json:"fileName"`
	Content  []byte `json:"content"`
}

// OutgoingMail is a row of outgoing_mails.
type OutgoingMail struct {
	ID uuid.UUID
	Message
	Status        string
	AttemptCount  int
	NextAttemptAt time.Time
	SentAt        *time.Time
	CreatedAt     time.Time
}

// Outbox queues and sends mail.
type Outbox struct {
	db       *gorm.DB
	now      func() time.Time
	settings config.SMTP
}

// NewOutbox returns an outbox that sends through the server in settings.
func NewOutbox(db *gorm.DB, now func() time.Time, settings config.SMTP) *Outbox {
	return &Outbox{db: db, now: now, settings: settings}
}

// CheckConfigured refuses with mail_not_configured when the server can't send mail.
func (o *Outbox) CheckConfigured() error {
	if o.settings.Host == "" {
		return apperror.Conflict("mail_not_configured", "SMTP_HOST is not set")
	}
	return nil
}

// Enqueue stores message within tx and returns the id of its row.
func (o *Outbox) Enqueue(tx *gorm.DB, message Message) (uuid.UUID, error) {
	if err := o.CheckConfigured(); err != nil {
		return uuid.Nil, err
	}
	row := OutgoingMail{ID: database.NewID(), Message: message, Status: StatusPending, NextAttemptAt: o.now()}
	return row.ID, tx.Create(&row).Error
}
