package document

import (
	"fmt"
	"strconv"
	"time"

	"klarzeit/server/internal/german"
	"klarzeit/server/internal/pdf"
)

const (
	paragraphGap = 4.0
	totalsWidth  = 78.0
	totalsInset  = 1.5
	totalsRowGap = 1.5
	// closingHeight keeps the totals and the payment terms on one page.
	closingHeight = 43.5
)

var (
	titleStyle = pdf.Style{Size: 17, Bold: true}
	bodyStyle  = pdf.Style{Size: 9.5}
	boldStyle  = pdf.Style{Size: 9.5, Bold: true}
	labelStyle = pdf.Style{Size: 8.5, Color: pdf.ColorSecondary}
)

// PDFOptions holds what only the PDF needs.
type PDFOptions struct {
	// Logo is a PNG file, or nil.
	Logo []byte
	// Zone is the time zone of the service record.
	Zone      *time.Location
	CreatedAt time.Time
}

// RenderPDF returns the letter, followed by the service record.
func (d Document) RenderPDF(options PDFOptions) ([]byte, error) {
	file, err := pdf.NewDocument(pdf.Options{Title: d.getTitle(), Author: d.Seller.Name, CreatedAt: options.CreatedAt})
	if err != nil {
		return nil, err
	}
	file.MarginBottom = letterMarginBottom + d.measureLegalNotice(file)
	d.drawLetterhead(file, options.Logo)
	file.WriteParagraph(d.getTitle(), titleStyle)
	file.Y += paragraphGap / 2
	file.WriteParagraph(d.getIntroduction(), bodyStyle)
	file.Y += paragraphGap
	d.writeLines(file)
	d.writeTotals(file)
	d.writeTerms(file)
	d.writeServiceRecord(file, options.Zone)
	return file.Finish(func(int) { d.decoratePage(file) })
}

func (d Document) writeLines(file *pdf.Document) {
	table := pdf.Table{FontSize: bodyStyle.Size, Columns: []pdf.Column{
		{Header: "Pos.", Width: 11},
		{Header: "Leistung"},
		{Header: "Stunden", Width: 22, Alignment: pdf.AlignRight},
		{Header: "Stundensatz", Width: 24, Alignment: pdf.AlignRight},
		{Header: "Betrag", Width: 30, Alignment: pdf.AlignRight},
	}}
	for index, line := range d.Lines {
		table.Rows = append(table.Rows, pdf.Row{
			Cells: []string{
				strconv.Itoa(index + 1), line.getItemName(), german.FormatHundredths(line.HourHundredths),
				german.FormatMoney(line.RateCents), german.FormatMoney(line.AmountCents),
			},
			Details: []string{"", joinLines(line.SiteAddress, german.FormatDateRange(line.FirstDate, line.LastDate))},
		})
	}
	file.WriteTable(table)
}

func (l Line) getItemName() string {
	return serviceName + ": " + toSingleLine(l.SiteName)
}

func (d Document) writeTotals(file *pdf.Document) {
	file.EnsureSpace(closingHeight)
	left := pdf.MarginLeft + file.ContentWidth() - totalsWidth
	drawRow := func(label string, cents int, style pdf.Style) {
		x, width := left+totalsInset, totalsWidth-2*totalsInset
		file.DrawText(label, x, file.Y, width, style)
		file.Y += file.DrawText(german.FormatMoney(cents), x, file.Y, width, style.WithAlignment(pdf.AlignRight)) + totalsRowGap
	}
	file.Y += paragraphGap
	if d.Cancels == nil && d.Buyer.VATID == "" {
		file.DrawText(retentionNote, pdf.MarginLeft, file.Y, left-pdf.MarginLeft-2*paragraphGap, labelStyle)
	}
	if percent := d.GetVATPercent(); percent > 0 {
		drawRow("Nettobetrag", d.TotalCents, bodyStyle)
		drawRow(fmt.Sprintf("Umsatzsteuer %d %%", percent), d.VATCents, bodyStyle)
	}
	totalStyle := pdf.Style{Size: 11, Bold: true}
	file.FillRectangle(left, file.Y, totalsWidth, totalStyle.LineHeight()+2*totalsRowGap, pdf.ColorFill)
	file.Y += totalsRowGap
	drawRow("Gesamtbetrag", d.GetGrossCents(), totalStyle)
}

func (d Document) writeTerms(file *pdf.Document) {
	file.Y += paragraphGap
	if note, hasNote := vatNotes[d.VATMode]; hasNote {
		file.WriteParagraph(note, boldStyle)
		file.Y += paragraphGap
	}
	terms := d.getPaymentTerms()
	if d.Cancels == nil && d.Seller.IBAN != "" {
		terms = joinLines(terms, "IBAN: "+formatIBAN(d.Seller.IBAN), "Verwendungszweck: "+d.getTitle())
	}
	file.WriteParagraph(terms, bodyStyle)
}
