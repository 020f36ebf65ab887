package invoice_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/pdf/pdftest"
)

func TestPDFHoldsTheFrozenDetailsAndNoStaffName(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	text := pdftest.ReadText(t, f.downloadFile(f.issueInvoiceOfDay(5), "/pdf"))

	for _, expected := range []string{"Rheinglanz GmbH", "Kanzlei Weber Hohe Straße 41 50667 Köln", "214/5678/9012", "05.01.2027 08:00 10:00"} {
		assert.Contains(t, text, expected)
	}
	assert.NotContains(t, text, "Demir")
}

func TestBothFilesCarryTheLegalNotice(t *testing.T) {
	t.Parallel()
	const notice = "Amtsgericht Köln, HRB 12345"
	f := createFixture(t)
	f.updateCompany(apitest.Object{"invoiceFooter": notice})

	issued := f.issueInvoiceOfDay(5)

	assert.Contains(t, pdftest.ReadText(t, f.downloadFile(issued, "/pdf")), notice)
	assert.Contains(t, string(f.downloadFile(issued, "/xrechnung")), notice)
}

func TestPDFEmbedsTheLogo(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	var logo bytes.Buffer
	require.NoError(t, png.Encode(&logo, image.NewNRGBA(image.Rect(0, 0, 40, 20))))
	f.Upload(http.MethodPut, "/company/logo", "logo.png", logo.Bytes()).RequireSuccess()

	assert.Contains(t, string(f.downloadFile(f.issueInvoiceOfDay(5), "/pdf")), "/Subtype /Image")
}

func TestPreviewNeedsNoDetailsAndTakesNoNumber(t *testing.T) {
	t.Parallel()
	f := createFixtureWithoutDetails(t)

	text := pdftest.ReadText(t, f.downloadFile(f.createDraftOfDay(5), "/preview"))

	assert.Contains(t, text, "ENTWURF")
	assert.False(t, apitest.Decode[api.Company](f.Get("/company")).NumberingStarted)
}

func TestFileNameHoldsTheNumberWithoutASlash(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.updateCompany(apitest.Object{"invoiceNumberPrefix": "2027/"})

	response := f.Get(getPath(f.cancelInvoice(f.issueInvoiceOfDay(5)), "/xrechnung"))

	assert.Equal(t, "attachment; filename=Stornorechnung-2027-2.xml", response.Header.Get("Content-Disposition"))
}

func TestMailCarriesBothStoredFilesToTheClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	issued := f.issueInvoiceOfDay(5)

	f.Post(getPath(issued, "/send"), nil).RequireSuccess()

	message := f.Server.ListMails()[0]
	assert.Equal(t, []string{"rechnung@weber.example", "buero@rheinglanz.example"}, []string{message.Recipient, message.ReplyTo})
	assert.Equal(t, []mail.Attachment{
		{FileName: "Rechnung-1.pdf", Content: f.downloadFile(issued, "/pdf")},
		{FileName: "Rechnung-1.xml", Content: f.downloadFile(issued, "/xrechnung")},
	}, message.Attachments)
}

func TestInvoiceShowsAMailThatHasNotGoneOut(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	issued := f.issueInvoiceOfDay(5)
	f.Post(getPath(issued, "/send"), nil).RequireSuccess()

	require.Error(t, f.Server.RunJob(mail.SendJobName))

	expected := api.InvoiceMail{Status: api.InvoiceMailStatusPending, Recipient: "rechnung@weber.example", AttemptCount: 1}
	assert.Equal(t, &expected, f.reloadInvoice(issued).Mail)
}

func TestPendingMailIsNotQueuedTwice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	path := getPath(f.issueInvoiceOfDay(5), "/send")
	f.Post(path, nil).RequireSuccess()

	f.Post(path, nil).RequireError(http.StatusConflict, "mail_pending")

	assert.Len(t, f.Server.ListMails(), 1)
}

func TestMailGoesToACorrectedAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	path := getPath(f.issueInvoiceOfDay(5), "/send")
	f.Post(path, nil).RequireSuccess()
	f.updateClient(apitest.Object{"email": "neu@weber.example"})

	assert.Equal(t, "neu@weber.example", apitest.Decode[api.Invoice](f.Post(path, nil)).Mail.Recipient)
}

func TestSendingRefusesAClientWithoutAnAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	issued := f.issueInvoiceOfDay(5)
	f.updateClient(apitest.Object{"email": ""})

	f.Post(getPath(issued, "/send"), nil).RequireError(http.StatusConflict, "client_email_missing")

	assert.Empty(t, f.Server.ListMails())
}
