package importer

import (
	"errors"

	"github.com/xuri/excelize/v2"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/download"
)

const (
	templateColumnWidth = 24
	// textNumberFormat is Excel's built-in "@", which keeps leading zeros and never makes a date.
	textNumberFormat = 49
)

type template struct {
	sheetName string
	headers   []string
}

var (
	germanTemplates = map[api.ImportKind]template{
		api.ImportKindEmployees: {"Personal", []string{"Name", "Sprache", "Personalnummer", "Telefon"}},
		api.ImportKindSites:     {"Objekte", []string{"Objekt", "Kunde", "Straße", "PLZ", "Ort", "Stundensatz (€)", "Radius (m)", "Hinweise"}},
	}
	englishTemplates = map[api.ImportKind]template{
		api.ImportKindEmployees: {"Staff", []string{"Name", "Language", "Personnel number", "Phone"}},
		api.ImportKindSites:     {"Sites", []string{"Site", "Client", "Street", "Postal code", "City", "Hourly rate (€)", "Radius (m)", "Notes"}},
	}
)

// CreateTemplate returns an XLSX file with the header row, in German for that language and
// otherwise in English. It has no example row, which could be imported by mistake.
func CreateTemplate(kind api.ImportKind, language *api.Language) (download.File, error) {
	selected := englishTemplates[kind]
	if language != nil && *language == api.LanguageDe {
		selected = germanTemplates[kind]
	}
	workbook := excelize.NewFile()
	defer workbook.Close()
	textStyle, textErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	headerStyle, headerErr := workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "065F46"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"D1FAE5"}},
	})
	lastColumn, columnErr := excelize.ColumnNumberToName(len(selected.headers))
	name := selected.sheetName
	err := errors.Join(
		textErr, headerErr, columnErr,
		workbook.SetSheetName(workbook.GetSheetName(0), name),
		workbook.SetColStyle(name, "A:"+lastColumn, textStyle),
		workbook.SetColWidth(name, "A", lastColumn, templateColumnWidth),
		workbook.SetSheetRow(name, "A1", &selected.headers),
		workbook.SetCellStyle(name, "A1", lastColumn+"1", headerStyle),
		workbook.SetPanes(name, &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
	)
	if err != nil {
		return download.File{}, err
	}
	content, err := workbook.WriteToBuffer()
	if err != nil {
		return download.File{}, err
	}
	return download.NewFile(name+".xlsx", download.ContentTypeXLSX, content.Bytes()), nil
}
