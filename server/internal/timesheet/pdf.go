package timesheet

import (
	"fmt"
	"io"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/download"
	"klarzeit/server/internal/german"
	"klarzeit/server/internal/pdf"
)

const (
	sectionGap      = 6.0
	signatureHeight = 24.0
	signatureWidth  = 75.0
	tableFontSize   = 8.0
)

var (
	titleStyle = pdf.Style{Size: 17, Bold: true}
	nameStyle  = pdf.Style{Size: 11, Bold: true}
	bodyStyle  = pdf.Style{Size: 9}
	labelStyle = pdf.Style{Size: 7.5, Color: pdf.ColorSecondary}
)

// createPDFArchive holds a PDF per employee who has an entry or absence in the month.
func (r report) createPDFArchive() download.File {
	var files []download.File
	for index, timesheet := range r.timesheets {
		if len(timesheet.Days) > 0 {
			file := r.createPDF(timesheet)
			file.Name = fmt.Sprintf("%03d-%s", index+1, file.Name) // two employees may share a name
			files = append(files, file)
		}
	}
	return download.NewArchive("Stundenzettel-"+r.month+".zip", r.now, func(archive download.Archive) error {
		return archive.AddSmallFiles(files)
	})
}

func (p period) createPDF(timesheet api.Timesheet) download.File {
	name := fmt.Sprintf("Stundenzettel-%s-%s.pdf", p.month, download.ToNamePart(timesheet.Summary.Employee.Name))
	return download.File{Name: name, ContentType: download.ContentTypePDF, Write: func(output io.Writer) error {
		content, err := p.renderPDF(timesheet)
		if err != nil {
			return err
		}
		_, err = output.Write(content)
		return err
	}}
}

func (p period) renderPDF(timesheet api.Timesheet) ([]byte, error) {
	employee := timesheet.Summary.Employee
	heading := "Arbeitszeitnachweis " + german.FormatMonth(p.from)
	document, err := pdf.NewDocument(pdf.Options{Title: heading + " · " + employee.Name, Author: p.company.Name, CreatedAt: p.now})
	if err != nil {
		return nil, err
	}
	document.WriteParagraph(heading, titleStyle)
	document.WriteParagraph("Aufzeichnung nach § 17 MiLoG und § 19 AEntG · Stand "+german.FormatDate(p.company.GetLocalDate(p.now)), labelStyle)
	document.Y += sectionGap
	p.writeParties(document, employee)
	document.WriteTable(createTotalsTable(timesheet.Summary))
	document.Y += sectionGap
	document.WriteTable(p.createDayTable(timesheet))
	document.Y += sectionGap / 2
	document.WriteParagraph(fmt.Sprintf("Dauern in Stunden:Minuten, ohne Pausen. Summen werden aus sekundengenauen Zeiten gebildet. "+
		"Ein Einsatz steht am Tag seines Beginns. Nachtzeit: %s–%s Uhr. Abwesenheiten in Kalendertagen.",
		p.company.NightStart, p.company.NightEnd), labelStyle)
	writeSignatureLines(document)
	return document.Finish(nil)
}

func (p period) writeParties(document *pdf.Document, employee api.TimesheetEmployee) {
	columnWidth := document.ContentWidth() / 2
	drawParty := func(x float64, label, name, detail string) (bottom float64) {
		y := document.Y + document.DrawText(label, x, document.Y, columnWidth, labelStyle)
		y += document.DrawText(name, x, y, columnWidth-sectionGap, nameStyle)
		return y + document.DrawText(detail, x, y, columnWidth-sectionGap, bodyStyle)
	}
	personnelNumber := ""
	if employee.PersonnelNumber != "" {
		personnelNumber = "Personalnummer " + employee.PersonnelNumber
	}
	address := p.company.BillingAddress
	addressLines := strings.TrimSpace(address.Street + "\n" + address.PostalCode + " " + address.City)
	document.Y = sectionGap + max(
		drawParty(pdf.MarginLeft, "Beschäftigte Person", employee.Name, personnelNumber),
		drawParty(pdf.MarginLeft+columnWidth, "Arbeitgeber", p.company.Name, addressLines),
	)
}

func writeSignatureLines(document *pdf.Document) {
	document.EnsureSpace(signatureHeight)
	y := document.Y + signatureHeight - sectionGap
	for index, label := range []string{"Datum, Unterschrift beschäftigte Person", "Datum, Unterschrift Arbeitgeber"} {
		x := pdf.MarginLeft + float64(index)*(document.ContentWidth()-signatureWidth)
		document.DrawRule(x, y, signatureWidth, pdf.ColorSecondary)
		document.DrawText(label, x, y+1, signatureWidth, labelStyle)
	}
}
