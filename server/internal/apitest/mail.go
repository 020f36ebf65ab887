package apitest

import (
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/config"
	"klarzeit/server/internal/mail"
)

// WithMail is the NewServer option that lets the server queue mail. Nothing listens on its port.
func WithMail(settings *config.Config) {
	settings.SMTP = config.SMTP{Host: "127.0.0.1", Port: "0", From: "klarzeit@example.org", TLS: "none"}
}

// ListMails returns the outbox, oldest first.
func (s *Server) ListMails() []mail.OutgoingMail {
	s.T.Helper()
	var mails []mail.OutgoingMail
	require.NoError(s.T, s.DB.Order("id").Find(&mails).Error)
	return mails
}
