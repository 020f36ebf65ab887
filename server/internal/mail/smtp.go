package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"strconv"

	gomail "github.com/wneessen/go-mail"

	"klarzeit/server/internal/config"
)

const minPermanentReplyCode = 500

// errRefused marks a failure that a retry can't cure.
var errRefused = errors.New("refused permanently")

// deliver returns errors that are safe to log: go-mail's own name the recipient.
func deliver(ctx context.Context, settings config.SMTP, message Message) error {
	composed, err := composeMessage(settings.From, message)
	if err != nil {
		return fmt.Errorf("%w: invalid address", errRefused)
	}
	client, err := createClient(settings)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, composed)
	if composed.IsDelivered() { // a failed QUIT must not send the mail twice
		return nil
	}
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return err
	case sendErr.ErrorCode() >= minPermanentReplyCode:
		return fmt.Errorf("%w: SMTP reply %d", errRefused, sendErr.ErrorCode())
	default:
		return fmt.Errorf("%s: SMTP reply %d", sendErr.Reason, sendErr.ErrorCode())
	}
}

func composeMessage(from string, message Message) (*gomail.Msg, error) {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	composed.Subject(message.Subject)
	composed.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := errors.Join(composed.From(from), composed.To(message.Recipient))
	if message.ReplyTo != "" {
		err = errors.Join(err, composed.ReplyTo(message.ReplyTo))
	}
	for _, attachment := range message.Attachments {
		err = errors.Join(err, composed.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content)))
	}
	return composed, err
}

func createClient(settings config.SMTP) (*gomail.Client, error) {
	port, err := strconv.Atoi(settings.Port)
	if err != nil {
		return nil, err
	}
	options := []gomail.Option{gomail.WithPort(port)}
	switch settings.TLS { // go-mail's default is mandatory STARTTLS
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	return gomail.NewClient(settings.Host, options...)
}
