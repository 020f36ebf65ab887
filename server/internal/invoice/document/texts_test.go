package document_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNameStaysTextOnOneLineInTheMail(t *testing.T) {
	t.Parallel()
	invoice := createInvoice()
	invoice.Seller.Name = "<b>x</b>\r\nBcc: a@example.org"

	assert.Equal(t, "Rechnung RE-7 von <b>x</b> Bcc: a@example.org", invoice.GetMailSubject())
	assert.Contains(t, invoice.GetMailBody(), "\n<b>x</b> Bcc: a@example.org\n")
}

func TestMailOfACancellationAsksForNoPayment(t *testing.T) {
	t.Parallel()
	assert.Contains(t, createInvoice().GetMailBody(), "Bitte zahlen Sie 104,13 € ohne Abzug bis zum 15.02.2027.")
	assert.NotContains(t, createCancellation().GetMailBody(), "Bitte zahlen")
}
