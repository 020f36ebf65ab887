package document

import (
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"klarzeit/server/internal/german"
	"klarzeit/server/internal/pdf"
)

// The positions of DIN 5008, form B, in millimetres.
const (
	senderTop      = 52.0
	addressTop     = 62.7
	addressWidth   = 80.0
	addressHeight  = 27.3
	infoBlockLeft  = 125.0
	infoBlockTop   = 50.0
	subjectTop     = 98.5
	upperFoldMark  = 105.0
	punchMark      = 148.5
	lowerFoldMark  = 210.0
	foldMarkOffset = 4.0
	foldMarkWidth  = 4.0
)

const (
	headerTop          = 16.0
	headerHeight       = 24.0
	companyNameWidth   = 95.0
	logoWidth          = 60.0
	senderHeight       = 8.0
	infoLabelWidth     = 27.0
	infoRowGap         = 0.8
	draftMarkTop       = 7.0
	footerTop          = 266.0
	footerHeight       = 14.5
	footerColumnGap    = 4.0
	letterMarginBottom = 36.0
)

var footerStyle = pdf.Style{Size: 7.5, Color: pdf.ColorSecondary}

// drawLetterhead fills the top of the first page, and leaves file.Y at the subject line.
func (d Document) drawLetterhead(file *pdf.Document, logo []byte) {
	nameStyle := pdf.Style{Size: 15, Bold: true}
	drawFitted(file, toSingleLine(d.Seller.Name), pdf.MarginLeft, headerTop, companyNameWidth, headerHeight, nameStyle)
	if logo != nil {
		file.DrawPNG(logo, pdf.MarginLeft+file.ContentWidth(), headerTop, logoWidth, headerHeight)
	}
	for _, y := range []float64{upperFoldMark, punchMark, lowerFoldMark} {
		file.DrawRule(foldMarkOffset, y, foldMarkWidth, pdf.ColorSecondary)
	}
	d.drawAddressField(file)
	file.Y = max(subjectTop, d.drawInfoBlock(file)+2*paragraphGap)
}

// drawAddressField keeps sender and recipient inside the envelope's window.
func (d Document) drawAddressField(file *pdf.Document) {
	sender := toSingleLine(d.Seller.Name + addLabel(" · ", d.Seller.Address.Street) +
		addLabel(" · ", toSingleLine(formatCity(d.Seller.Address))))
	senderStyle := file.ShrinkToFit(sender, addressWidth, senderHeight, pdf.Style{Size: 7, Color: pdf.ColorSecondary})
	senderBottom := senderTop + senderHeight
	file.DrawText(sender, pdf.MarginLeft, senderBottom-file.MeasureHeight(sender, addressWidth, senderStyle), addressWidth, senderStyle)
	file.DrawRule(pdf.MarginLeft, senderBottom+0.5, addressWidth, pdf.ColorBorder)

	recipient := joinLines(d.Buyer.Name, d.Buyer.Address.Street, formatCity(d.Buyer.Address), d.getForeignCountryName())
	drawFitted(file, recipient, pdf.MarginLeft, addressTop, addressWidth, addressHeight, pdf.Style{Size: 10.5})
}

// getForeignCountryName returns the buyer's country, or the empty string if it is the seller's.
func (d Document) getForeignCountryName() string {
	countryCode := d.Buyer.Address.CountryCode
	if countryCode == d.Seller.Address.CountryCode {
		return ""
	}
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return countryCode
	}
	return display.German.Regions().Name(region)
}

// drawInfoBlock returns the y of its bottom edge.
func (d Document) drawInfoBlock(file *pdf.Document) float64 {
	y := infoBlockTop
	valueLeft := infoBlockLeft + infoLabelWidth
	valueWidth := pdf.MarginLeft + file.ContentWidth() - valueLeft
	valueStyle := pdf.Style{Size: labelStyle.Size, Alignment: pdf.AlignRight}
	drawRow := func(label, value string) {
		if value != "" {
			file.DrawText(label, infoBlockLeft, y, valueLeft-infoBlockLeft+totalsInset, labelStyle)
			y += file.DrawText(value, valueLeft, y, valueWidth, valueStyle) + infoRowGap
		}
	}
	drawRow("Rechnungsnummer", d.Number)
	drawRow("Rechnungsdatum", german.FormatDate(d.IssueDate))
	drawRow("Leistungszeitraum", german.FormatDateRange(d.PeriodFrom, d.PeriodTo))
	if d.Cancels != nil {
		drawRow("Zu Rechnung", d.Cancels.Number)
	} else {
		drawRow("Zahlbar bis", german.FormatDate(*d.DueDate))
	}
	drawRow("Ihre Referenz", toSingleLine(d.BuyerReference))
	drawRow("Ihre USt-IdNr.", d.Buyer.VATID)
	return y
}

// decoratePage draws the company's details at the foot of a page, and marks a preview.
func (d Document) decoratePage(file *pdf.Document) {
	if d.isPreview() {
		style := pdf.Style{Size: 10, Bold: true, Color: pdf.ColorWarning, Alignment: pdf.AlignCenter}
		file.DrawText("ENTWURF – keine Rechnung, bitte nicht zahlen", pdf.MarginLeft, draftMarkTop, file.ContentWidth(), style)
	}
	seller := d.Seller
	columns := []string{
		joinLines(seller.Name, seller.Address.Street, formatCity(seller.Address)),
		joinLines(addLabel("Telefon ", seller.Phone), seller.Email),
		joinLines(addLabel("IBAN ", formatIBAN(seller.IBAN)),
			addLabel("Steuernummer ", seller.TaxNumber), addLabel("USt-IdNr. ", seller.VATID)),
	}
	top := footerTop - d.measureLegalNotice(file)
	file.DrawRule(pdf.MarginLeft, top-2, file.ContentWidth(), pdf.ColorBorder)
	columnStep := (file.ContentWidth() + footerColumnGap) / float64(len(columns))
	for index, text := range columns {
		x := pdf.MarginLeft + float64(index)*columnStep
		drawFitted(file, text, x, top, columnStep-footerColumnGap, footerHeight, footerStyle)
	}
	file.DrawText(toSingleLine(seller.LegalNotice), pdf.MarginLeft, top+footerHeight, file.ContentWidth(), footerStyle)
}

// measureLegalNotice returns the height by which the notice enlarges the footer.
func (d Document) measureLegalNotice(file *pdf.Document) float64 {
	return file.MeasureHeight(toSingleLine(d.Seller.LegalNotice), file.ContentWidth(), footerStyle)
}

func drawFitted(file *pdf.Document, text string, x, y, width, height float64, style pdf.Style) {
	file.DrawText(text, x, y, width, file.ShrinkToFit(text, width, height, style))
}
