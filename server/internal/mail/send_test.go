package mail_test

import (
	"fmt"
	"io"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/config"
	"klarzeit/server/internal/mail"
)

// mailbox is an SMTP server that records each message, after refusing with its replyCodes in turn.
type mailbox struct {
	mutex      sync.Mutex
	replyCodes []int
	messages   []string
}

func (m *mailbox) NewSession(*smtp.Conn) (smtp.Session, error) { return m, nil }
func (m *mailbox) Mail(string, *smtp.MailOptions) error        { return nil }
func (m *mailbox) Logout() error                               { return nil }
func (m *mailbox) Reset()                                      {}

func (m *mailbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if len(m.replyCodes) == 0 {
		return nil
	}
	replyCode := m.replyCodes[0]
	m.replyCodes = m.replyCodes[1:]
	return &smtp.SMTPError{Code: replyCode, Message: "refused " + recipient}
}

func (m *mailbox) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, string(message))
	return err
}

func (m *mailbox) listMessages() []string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.messages
}

func startServerWithQueuedMail(t *testing.T, replyCodes ...int) (*apitest.Server, *mailbox) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &mailbox{replyCodes: replyCodes}
	smtpServer := smtp.NewServer(inbox)
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })

	server := apitest.NewServer(t, apitest.WithMail, func(c *config.Config) {
		c.SMTP.Port = fmt.Sprint(listener.Addr().(*net.TCPAddr).Port)
	})
	_, err = server.App.Dependencies.Outbox.Enqueue(server.DB, mail.Message{
		Recipient:   "client@example.org",
		Subject:     "Rechnung\r\nBcc: other@example.org",
		Body:        "secret link",
		Attachments: []mail.Attachment{{FileName: "Rechnung-1.pdf", Content: []byte("%PDF")}},
	})
	require.NoError(t, err)
	return server, inbox
}

func TestConcurrentJobsSendAMailOnce(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithQueuedMail(t)

	var runs errgroup.Group
	for range 3 {
		runs.Go(func() error { return server.RunJob(mail.SendJobName) })
	}

	require.NoError(t, runs.Wait())
	require.Len(t, inbox.listMessages(), 1)
	assert.Contains(t, inbox.listMessages()[0], `filename="Rechnung-1.pdf"`)
}

func TestSubjectCannotAddAHeader(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithQueuedMail(t)

	require.NoError(t, server.RunJob(mail.SendJobName))

	assert.NotContains(t, inbox.listMessages()[0], "\nBcc:")
}

func TestSentMailKeepsNoContent(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithQueuedMail(t)

	require.NoError(t, server.RunJob(mail.SendJobName))

	stored := server.ListMails()[0]
	assert.Equal(t, mail.StatusSent, stored.Status)
	assert.Empty(t, stored.Body)
	assert.Empty(t, stored.Attachments)
}

func TestTemporaryRefusalIsRetriedAfterADelay(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithQueuedMail(t, 451)
	require.ErrorContains(t, server.RunJob(mail.SendJobName), "451")
	require.Empty(t, inbox.listMessages())

	server.Clock.Advance(time.Minute)

	require.NoError(t, server.RunJob(mail.SendJobName))
	assert.Contains(t, inbox.listMessages()[0], "secret link")
}

func TestPermanentRefusalFailsTheMailWithoutNamingItsRecipient(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithQueuedMail(t, 550)

	err := server.RunJob(mail.SendJobName)

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), "client@example.org")
	assert.Equal(t, mail.StatusFailed, server.ListMails()[0].Status)
}
