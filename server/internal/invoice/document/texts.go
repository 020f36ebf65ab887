package document

import (
	"fmt"
	"slices"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/german"
)

const (
	serviceName   = "Gebäudereinigung"
	ibanGroupSize = 4
	// retentionNote is required by UStG §14(4) no. 9 for work on a private client's property.
	retentionNote = "Privatpersonen müssen diese Rechnung zwei Jahre aufbewahren (§ 14b Abs. 1 UStG)."
)

// vatNotes holds the statements of UStG §14a(5) and UStDV §34a.
var vatNotes = map[api.VatMode]string{
	api.VatModeSmallBusiness: "Für diese Leistung gilt die Steuerbefreiung für Kleinunternehmer (§ 19 UStG).",
	api.VatModeReverseCharge: "Steuerschuldnerschaft des Leistungsempfängers (§ 13b UStG).",
}

func (d Document) isPreview() bool {
	return d.Number == ""
}

func (d Document) getTitle() string {
	switch {
	case d.isPreview():
		return "Rechnungsentwurf"
	case d.Cancels != nil:
		return "Stornorechnung " + d.Number
	default:
		return "Rechnung " + d.Number
	}
}

// GetFileBaseName returns the name of the document's files, without an extension.
func (d Document) GetFileBaseName() string {
	return strings.NewReplacer(" ", "-", "/", "-").Replace(d.getTitle())
}

func (d Document) getIntroduction() string {
	if d.Cancels != nil {
		return fmt.Sprintf("Hiermit stornieren wir unsere Rechnung %s vom %s in voller Höhe.",
			d.Cancels.Number, german.FormatDate(d.Cancels.IssueDate))
	}
	return "Vielen Dank für Ihren Auftrag. Für unsere Reinigungsleistungen berechnen wir:"
}

func (d Document) getPaymentTerms() string {
	if d.Cancels != nil {
		return "Die stornierte Rechnung ist nicht zu zahlen. Bereits Gezahltes erstatten oder verrechnen wir."
	}
	return fmt.Sprintf("Bitte zahlen Sie %s ohne Abzug bis zum %s.",
		german.FormatMoney(d.GetGrossCents()), german.FormatDate(*d.DueDate))
}

// GetMailSubject returns a single line.
func (d Document) GetMailSubject() string {
	return toSingleLine(d.getTitle() + " von " + d.Seller.Name)
}

// GetMailBody returns plain text.
func (d Document) GetMailBody() string {
	subject := fmt.Sprintf("anbei erhalten Sie unsere %s für den Leistungszeitraum %s als PDF und als XRechnung.",
		d.getTitle(), german.FormatDateRange(d.PeriodFrom, d.PeriodTo))
	if d.Cancels != nil {
		subject += " " + d.getIntroduction()
	}
	signature := joinLines("Mit freundlichen Grüßen", d.Seller.Name, d.Seller.Address.Street,
		formatCity(d.Seller.Address), addLabel("Telefon ", d.Seller.Phone))
	return strings.Join([]string{"Sehr geehrte Damen und Herren,", subject, d.getPaymentTerms(), signature}, "\n\n") + "\n"
}

func formatCity(address api.PostalAddress) string {
	return address.PostalCode + " " + address.City
}

func formatIBAN(iban string) string {
	var groups []string
	for group := range slices.Chunk([]byte(iban), ibanGroupSize) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, " ")
}

// addLabel returns the empty string for an empty value.
func addLabel(label, value string) string {
	if value == "" {
		return ""
	}
	return label + value
}

// joinLines puts each value that is not blank on one line.
func joinLines(values ...string) string {
	var lines []string
	for _, value := range values {
		if line := toSingleLine(value); line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}

func toSingleLine(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
