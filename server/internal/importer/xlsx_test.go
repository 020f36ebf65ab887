package importer

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"klarzeit/server/internal/api"
)

const firstSheet = "Sheet1"

func setRows(t testing.TB, workbook *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	for index, cells := range rows {
		require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &cells))
	}
}

func createWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	setRows(t, workbook, firstSheet, rows...)
	return workbook
}

func setNumberFormat(t *testing.T, workbook *excelize.File, cell, numberFormat string) {
	t.Helper()
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, errors.Join(err, workbook.SetCellStyle(firstSheet, cell, cell, style)))
}

func saveWorkbook(t testing.TB, workbook *excelize.File) string {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestAWorkbookKeepsFormattedZerosAndHiddenDecimals(t *testing.T) {
	t.Parallel()
	workbook := createWorkbook(t,
		[]any{"Objektliste"},
		nil,
		[]any{"Objekt", "Kunde", "Straße", "PLZ", "Ort", "Stundensatz"},
		[]any{"Büro Süd", "Müller GmbH", "Altmarkt 1", 1067, "Dresden", 25.5})
	setNumberFormat(t, workbook, "D4", "00000")
	setNumberFormat(t, workbook, "F4", `0 "€"`)

	rows := requireRows(t, api.ImportKindSites, saveWorkbook(t, workbook))

	assert.Equal(t, []api.ImportRow{{RowNumber: 4, Status: api.ImportRowStatusNew, Faults: []api.ImportFault{}, Site: &expectedSite}}, rows)
}

func TestAPhoneNumberStoredAsANumberKeepsAllDigits(t *testing.T) {
	t.Parallel()
	workbook := createWorkbook(t, []any{"Name", "Telefon"}, []any{"Anna", 4917123456789})
	setNumberFormat(t, workbook, "B2", "0.00E+00")

	assert.Equal(t, "4917123456789", *requireRows(t, api.ImportKindEmployees, saveWorkbook(t, workbook))[0].Employee.Phone)
}

func TestTheSheetWithTheMostKnownHeadersIsReadAndNamed(t *testing.T) {
	t.Parallel()
	workbook := createWorkbook(t, []any{"Name", "Kunde"}, []any{"Büro", "Weber"})
	setRows(t, workbook, "Personal", []any{"Name", "Sprache"}, []any{"Anna", "pl"})

	report, err := parseFile(t.Context(), api.ImportKindEmployees, []byte(saveWorkbook(t, workbook)))

	require.NoError(t, err)
	assert.Equal(t, new("Personal"), report.SheetName)
}

func TestTwoEquallyFittingSheetsAreRefused(t *testing.T) {
	t.Parallel()
	workbook := createWorkbook(t, []any{"Name"}, []any{"Anna"})
	setRows(t, workbook, "Bonn", []any{"Name"}, []any{"Marek"})

	details := requireRefusal(t, api.ImportKindEmployees, saveWorkbook(t, workbook), "several_sheets")

	assert.Equal(t, "Sheet1, Bonn", details["sheets"])
}

func TestAnArchiveOverTheUnpackedLimitIsRefused(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	file, err := archive.Create("xl/sharedStrings.xml")
	require.NoError(t, err)
	_, err = file.Write(make([]byte, maxUnpackedBytes+1))
	require.NoError(t, errors.Join(err, archive.Close()))

	requireRefusal(t, api.ImportKindEmployees, content.String(), "unpacked_too_large")
}

func TestEveryHeaderOfEveryTemplateIsRecognised(t *testing.T) {
	t.Parallel()
	for kind, format := range layouts {
		for _, language := range []api.Language{api.LanguageDe, api.LanguageEn} {
			file, err := CreateTemplate(kind, &language)
			require.NoError(t, err)
			var content bytes.Buffer
			require.NoError(t, file.Write(&content))
			sheets, err := readSheets(t.Context(), content.Bytes(), format)
			require.NoError(t, err)

			found := findHeader(sheets[0], format)

			assert.NoError(t, found.checkHeader(format))
			assert.Empty(t, found.ignoredHeaders)
		}
	}
}
