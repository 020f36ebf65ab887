package pdf_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/pdf"
	"klarzeit/server/internal/pdf/pdftest"
)

var bodyStyle = pdf.Style{Size: 10}

func createDocument(t testing.TB) *pdf.Document {
	document, err := pdf.NewDocument(pdf.Options{Title: "Titel"})
	require.NoError(t, err)
	return document
}

func finishDocument(t testing.TB, document *pdf.Document) []byte {
	file, err := document.Finish(nil)
	require.NoError(t, err)
	return file
}

func createTable(rowCount int) pdf.Table {
	table := pdf.Table{Caption: "Objekt", FontSize: 9, Columns: []pdf.Column{{Header: "Datum"}}}
	for index := range rowCount {
		table.Rows = append(table.Rows, pdf.Row{Cells: []string{fmt.Sprint("Zeile ", index)}})
	}
	return table
}

func TestNamesInLatinAndCyrillicScriptStayIntact(t *testing.T) {
	t.Parallel()
	const names = "Şükrü Yıldız, Łukasz Wiśniewski, Ștefan Țăranu, Їжак Ґалаґан"
	document := createDocument(t)

	document.WriteParagraph(names, bodyStyle)

	assert.Contains(t, pdftest.ReadText(t, finishDocument(t, document)), names)
}

func TestEmojiIsLeftOut(t *testing.T) {
	t.Parallel()
	document := createDocument(t)

	document.WriteParagraph("Raum 12 👍 Nord", bodyStyle)

	assert.Contains(t, pdftest.ReadText(t, finishDocument(t, document)), "Raum 12 Nord")
}

func TestArabicFontHasEveryJoinedLetter(t *testing.T) {
	t.Parallel()
	document := createDocument(t)

	document.WriteParagraph("محمد الأحمد عبدالله علاء إسماعيل فاطمة مؤمن هدى", bodyStyle)

	text := pdftest.ReadText(t, finishDocument(t, document))
	assert.Contains(t, text, "\uFEAA\uFEE4\uFEA4\uFEE3")
	assert.NotContains(t, text, "?")
}

func TestWrappedLinesFitTheWidthAndLoseNoCharacter(t *testing.T) {
	t.Parallel()
	const text = "Grundstücksverwaltungsgesellschaft am Park\r\nHaus\t2"
	document := createDocument(t)

	lines := document.WrapText(text, 25, bodyStyle)

	for _, line := range lines {
		assert.LessOrEqual(t, document.MeasureWidth(line, bodyStyle), 25.0)
	}
	assert.Equal(t, strings.Join(strings.Fields(text), ""), strings.ReplaceAll(strings.Join(lines, ""), " ", ""))
	assert.Equal(t, "Haus 2", lines[len(lines)-1])
}

func TestTableRepeatsItsHeaderOnNumberedPages(t *testing.T) {
	t.Parallel()
	document := createDocument(t)

	document.WriteTable(createTable(80))

	pages := pdftest.ReadPages(t, finishDocument(t, document))
	require.Len(t, pages, 3)
	assert.Equal(t, 80, strings.Count(strings.Join(pages, ""), "Zeile"))
	assert.True(t, strings.HasPrefix(pages[2], "Objekt (Fortsetzung)\nDatum\n"), pages[2])
	assert.Contains(t, pages[1], "Seite 2 von 3")
}

func TestTotalRowNeverStartsAPage(t *testing.T) {
	t.Parallel()
	for rowCount := 28; rowCount < 38; rowCount++ {
		document, table := createDocument(t), createTable(rowCount)
		table.Rows = append(table.Rows, pdf.Row{Cells: []string{"Summe"}, KeepWithPrevious: true})

		document.WriteTable(table)

		assert.NotContains(t, pdftest.ReadText(t, finishDocument(t, document)), "Datum Summe")
	}
}

func BenchmarkOnePageDocument(b *testing.B) {
	for b.Loop() {
		document := createDocument(b)
		document.WriteTable(createTable(30))
		finishDocument(b, document)
	}
}
