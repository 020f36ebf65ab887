package timesheet_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/pdf/pdftest"
)

func exportJanuary(manager *apitest.Manager, format string) []byte {
	return manager.Get("/timesheets/export?month=2027-01&format=" + format).RequireSuccess().Body
}

func openWorkbook(t *testing.T, manager *apitest.Manager) *excelize.File {
	workbook, err := excelize.OpenReader(bytes.NewReader(exportJanuary(manager, "xlsx")))
	require.NoError(t, err)
	return workbook
}

func readTimesheetPDF(t *testing.T, employeeName, siteName string) string {
	manager := apitest.NewServer(t).RegisterCompany()
	employee, _ := addShift(manager, employeeName, siteName)
	return pdftest.ReadText(t, manager.Get("/employees/"+employee.ID.String()+"/timesheet/pdf?month=2027-01").RequireSuccess().Body)
}

func TestCSVIsWhatGermanExcelOpens(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	addShift(manager, "Şükrü Yıldız", "Halle; Tor 2")

	lines := strings.Split(string(exportJanuary(manager, "csv")), "\r\n")

	assert.True(t, strings.HasPrefix(lines[0], "\uFEFFPersonalnummer;Name;Datum;"), lines[0])
	assert.Equal(t, `;Şükrü Yıldız;04.01.2027;Mo;"Halle; Tor 2";08:00;10:00;09:00–09:15;1,75;0,25;0,00;0,00;0,00;0,00;6300;;Confirmed by the client;`, lines[1])
}

func TestCSVKeepsAFormulaAsText(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	addShift(manager, "@Marek", "=1+1")

	assert.Contains(t, string(exportJanuary(manager, "csv")), ";'@Marek;04.01.2027;Mo;'=1+1;")
}

func TestXLSXHasTotalsAndEntries(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	employee, _ := addShift(manager, "Şükrü Yıldız", "Kita Sonnenhof")
	manager.Patch("/employees/"+employee.ID.String(), apitest.Object{"personnelNumber": "007"}).RequireSuccess()

	workbook := openWorkbook(t, manager)

	require.Equal(t, []string{"Summen", "Zeiten"}, workbook.GetSheetList())
	totals, err := workbook.GetRows("Summen")
	require.NoError(t, err)
	assert.Equal(t, []string{"007", "Şükrü Yıldız", "1.75"}, totals[1][:3])
	entries, err := workbook.GetRows("Zeiten")
	require.NoError(t, err)
	assert.Equal(t, []string{"04.01.2027", "Mo", "Kita Sonnenhof", "08:00", "10:00", "09:00–09:15", "1.75"}, entries[1][2:9])
}

func TestXLSXKeepsAFormulaAsText(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	addShift(manager, "Marek Nowak", "=1+1")

	workbook := openWorkbook(t, manager)

	formula, err := workbook.GetCellFormula("Zeiten", "E2")
	require.NoError(t, err)
	value, err := workbook.GetCellValue("Zeiten", "E2")
	require.NoError(t, err)
	assert.Equal(t, []string{"", "=1+1"}, []string{formula, value})
}

func TestPDFRecordsStartEndPauseDurationAndCorrection(t *testing.T) {
	t.Parallel()

	text := readTimesheetPDF(t, "Şükrü Yıldız", "Kita Sonnenhof")

	assert.Contains(t, text, "Şükrü Yıldız")
	assert.Contains(t, text, "Mo 04.01.2027 Kita Sonnenhof Korrigiert: Confirmed by the client 08:00 10:00 0:15 09:00–09:15 1:45 1:45")
}

func TestPDFJoinsAnArabicNameAndSurvivesAnEmoji(t *testing.T) {
	t.Parallel()

	text := readTimesheetPDF(t, "محمد الأحمد", "Raum 12 👍")

	assert.Contains(t, text, "\uFEAA\uFEE4\uFEA4\uFEE3", "the joined forms of محمد, from left to right")
	assert.Contains(t, text, "Raum 12")
}

func TestPDFArchiveHasASafeDistinctNamePerEmployee(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	addShift(manager, "../Marek Nowak", "Kita Sonnenhof")
	addShift(manager, "../Marek Nowak", "Fitwerk Süd")

	content := exportJanuary(manager, "pdf")

	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	require.Len(t, archive.File, 2)
	assert.Equal(t, "001-Stundenzettel-2027-01-Marek-Nowak.pdf", archive.File[0].Name)
	assert.Equal(t, "002-Stundenzettel-2027-01-Marek-Nowak.pdf", archive.File[1].Name)
}
