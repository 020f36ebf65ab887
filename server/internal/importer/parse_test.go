package importer

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

const cleanSitesCSV = "Objekt,Kunde,Straße,PLZ,Ort,Stundensatz\nBüro Süd,Müller GmbH,Altmarkt 1,01067,Dresden,25.50\n"

var expectedSite = api.NewSite{
	Name: "Büro Süd", ClientName: "Müller GmbH", Address: "Altmarkt 1, 01067 Dresden", HourlyRateCents: new(2550), Notes: new(""),
}

func requireRows(t *testing.T, kind api.ImportKind, content string) []api.ImportRow {
	t.Helper()
	report, err := parseFile(t.Context(), kind, []byte(content))
	require.NoError(t, err)
	return report.Rows
}

func requireRefusal(t *testing.T, kind api.ImportKind, content, expectedCode string) (details map[string]any) {
	t.Helper()
	_, err := parseFile(t.Context(), kind, []byte(content))
	refusal, ok := errors.AsType[*apperror.Error](err)
	require.True(t, ok, "expected a refusal, got %v", err)
	require.Equal(t, expectedCode, refusal.Code)
	return refusal.Details
}

func parseSiteWith(t *testing.T, headers, cells string) api.ImportRow {
	t.Helper()
	return requireRows(t, api.ImportKindSites, "Objekt;Kunde;Adresse;"+headers+"\nBüro;Weber;Ring 1;"+cells)[0]
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestFilesAsExcelSavesThemEqualACleanOne(t *testing.T) {
	t.Parallel()
	german := strings.NewReplacer(",", ";", ".", ",").Replace(cleanSitesCSV)
	header, dataRow, _ := strings.Cut(german, "\n")
	for name, content := range map[string]string{
		"clean":                        cleanSitesCSV,
		"semicolons and decimal comma": german,
		"Windows-1252":                 encodeText(t, charmap.Windows1252, german),
		"UTF-8 with a byte order mark": "\uFEFF" + german,
		"UTF-16 with tabs":             encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), strings.ReplaceAll(german, ";", "\t")),
		"decomposed umlauts":           strings.ReplaceAll(german, "ü", "u\u0308"),
		"CRLF":                         strings.ReplaceAll(german, "\n", "\r\n"),
		"CR":                           strings.ReplaceAll(german, "\n", "\r"),
		"title and empty rows":         "Objekte, Stand Januar;;\n;;;\n" + header + "\n\n" + dataRow + ";;;;;\n",
		"separator hint":               "sep=;\n" + german,
		"upper-case headers":           "OBJEKT;KUNDE;STRASSE;PLZ;ORT;STUNDENSATZ IN EUR\n" + dataRow,
		"English headers":              "Site name;Client;Street;Postal code;City;Hourly rate (€)\n" + dataRow,
		"repeated header row":          german + header,
		"padded cells":                 strings.ReplaceAll(german, ";", "\u00A0; "),
		"empty first column":           ";" + header + "\n;" + dataRow,
	} {
		rows := requireRows(t, api.ImportKindSites, content)

		require.Len(t, rows, 1, name)
		assert.Empty(t, rows[0].Faults, name)
		assert.Equal(t, expectedSite, *rows[0].Site, name)
	}
}

func TestAUTF8FileWhoseFirstAccentComesAfter2KBIsIntact(t *testing.T) {
	t.Parallel()

	rows := requireRows(t, api.ImportKindEmployees, "Name\n"+strings.Repeat("Anna Nowak\n", 500)+"Şükrü Yıldız\n")

	assert.Equal(t, "Şükrü Yıldız", rows[500].Employee.Name)
}

func TestAPersonnelNumberKeepsItsLeadingZeros(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"007", "'007", `"=""007"""`} {
		rows := requireRows(t, api.ImportKindEmployees, "Name;Pers.-Nr.\nAnna;"+cell)

		assert.Equal(t, "007", *rows[0].Employee.PersonnelNumber, cell)
	}
}

func TestNameColumnsAreJoined(t *testing.T) {
	t.Parallel()
	for _, content := range []string{
		"Vorname;Nachname\nAyşe;Demir",
		"Name;Vorname\nDemir;Ayşe",
		"Name;Vorname\nAyşe Demir;Ayşe",
		"Name;Surname\nAyşe;Demir",
		"Name;First name;Last name\nDemir, A.;Ayşe;Demir",
	} {
		assert.Equal(t, "Ayşe Demir", requireRows(t, api.ImportKindEmployees, content)[0].Employee.Name, content)
	}
}

func TestAFooterIsNotTakenForAnEmployee(t *testing.T) {
	t.Parallel()
	for _, footer := range []string{"-----", "12", "Gesamt: 12", "Stand 10.01.2027"} {
		assert.Equal(t, api.ImportRowStatusFaulty, requireRows(t, api.ImportKindEmployees, "Name\nAnna\n"+footer)[1].Status, footer)
	}
}

func TestLanguagesAreAcceptedByCodeOrName(t *testing.T) {
	t.Parallel()
	for cell, expected := range map[string]api.Language{"TR": "tr", "türkisch": "tr", "Rumaenisch": "ro", "Українська": "uk", "": "de"} {
		assert.Equal(t, expected, requireRows(t, api.ImportKindEmployees, "Name;Sprache\nAnna;"+cell)[0].Employee.Language, cell)
	}
}

func TestTheMobileNumberIsPreferred(t *testing.T) {
	t.Parallel()

	rows := requireRows(t, api.ImportKindEmployees, "Name;Telefon;Handy\nAnna;0221 1;0171 1\nMarek;0221 2;")

	assert.Equal(t, []string{"0171 1", "0221 2"}, []string{*rows[0].Employee.Phone, *rows[1].Employee.Phone})
}

func TestRatesAreAcceptedAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	for cell, expectedCents := range map[string]int{
		"25,50": 2550, "25.50": 2550, "25,50 €": 2550, "€25.5": 2550, "25,- EUR/h": 2500, "1.000,00": 100000, "25.100000000000001": 2510,
		"2.675E+01": 2675,
	} {
		assert.Equal(t, &expectedCents, parseSiteWith(t, "Stundensatz", cell).Site.HourlyRateCents, cell)
	}
}

func TestAFaultNamesItsColumnAndCause(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ headers, cells, expectedFault string }{
		{"Stundensatz", "1.250", "hourlyRate ambiguous_number"},
		{"Stundensatz", "25. Mai", "hourlyRate invalid"},
		{"Stundensatz", "NaN", "hourlyRate invalid"},
		{"Stundensatz", "25,1234", "hourlyRate invalid"},
		{"Stundensatz", "-5", "hourlyRate out_of_range"},
		{"Radius", "49 m", "radius out_of_range"},
		{"Lat;Lng", "50,9;", "lng required"},
		{"Lat;Lng", "509375;6,96", "lat out_of_range"},
		{"Ort", "KÃ¶ln", "city unreadable_text"},
		{"Ort", "?ód?", "city unreadable_text"},
		{"Ort", "#NV", "city invalid"},
		{"PLZ", "4,91712E+11", "postalCode scientific_notation"},
		{"Hinweise", strings.Repeat("x", maxNotesLength+1), "notes too_long"},
	} {
		faults := parseSiteWith(t, testCase.headers, testCase.cells).Faults

		require.Len(t, faults, 1, testCase.expectedFault)
		assert.Equal(t, testCase.expectedFault, fmt.Sprintf("%s %s", *faults[0].Column, faults[0].Cause))
	}
}

func TestAnUnquotedDecimalCommaInACommaFileIsAFault(t *testing.T) {
	t.Parallel()

	rows := requireRows(t, api.ImportKindSites, strings.Replace(cleanSitesCSV, "25.50", "25,50", 1))

	assert.Equal(t, []api.ImportFault{{Cause: api.ImportFaultCauseExtraCells, Value: "50"}}, rows[0].Faults)
}

func TestRowNumbersAreThoseOfASpreadsheet(t *testing.T) {
	t.Parallel()

	rows := requireRows(t, api.ImportKindEmployees, "Liste\n\nName;Notiz\nAnna;\"two\nlines\"\n\nMarek;")

	assert.Equal(t, []int{4, 6}, []int{rows[0].RowNumber, rows[1].RowNumber})
}

func TestAnUnusableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	for content, expectedCode := range map[string]string{
		"":                         "no_rows",
		"Name;Sprache\n":           "no_rows",
		"Anna;de\nMarek;pl":        "missing_column",
		"Name;Mitarbeiter\nA;B":    "duplicate_column",
		"Name\n\"Anna\nMarek\n":    "malformed_csv",
		"\xD0\xCF\x11\xE0\x00\x00": "unsupported_file",
		"PK\x03\x04 truncated":     "unsupported_file",
		"Name;Sprache" + strings.Repeat(";x", maxColumnCount): "too_many_columns",
		"Name\n" + strings.Repeat("Anna\n", maxRowCount+1):    "too_many_rows",
	} {
		requireRefusal(t, api.ImportKindEmployees, content, expectedCode)
	}
}
