package importer

import (
	"encoding/json"
	"errors"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"klarzeit/server"
	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

// FuzzParseFile checks that any file is refused or yields rows that the API would accept.
func FuzzParseFile(f *testing.F) {
	contract := loadContract(f)
	f.Add([]byte(cleanSitesCSV))
	f.Add([]byte("Name;Vorname;Sprache;Pers.-Nr.;Handy\r\nY\xfcksel;\"A\"\"b\";tr;'007;4,9E+11\r\n"))
	f.Add([]byte("Site\tClient\tAddress\tRate\tRadius\tLat\tLng\tNotes\nA\tB\tC\t25,- €\t1.000 m\t50,9°\t-6.9\t\"x\ny\"\n"))
	f.Add([]byte(saveWorkbook(f, createWorkbook(f, []any{"Name", "Kunde", "Adresse", "Rate"}, []any{"A", "B", "C", 25.5}))))
	f.Fuzz(func(t *testing.T, content []byte) { checkFile(t, contract, content) })
}

// FuzzParseWorksheet changes the XML inside a workbook, where a mutated archive fails its checksum.
func FuzzParseWorksheet(f *testing.F) {
	contract := loadContract(f)
	f.Add([]byte(`<worksheet><sheetData><row r="1"><c r="A1" t="s"><v>0</v></c><c t="s"><v>1</v></c><c t="s"><v>2</v></c><c t="s"><v>3</v></c></row>` +
		`<row r="3"><c t="inlineStr"><is><t>A</t></is></c><c t="b"><v>1</v></c><c t="str"><f>A1</f><v>C</v></c><c s="0"><v>25.5</v></c></row></sheetData></worksheet>`))
	template := saveWorkbook(f, createWorkbook(f, []any{"Name", "Kunde", "Adresse", "Rate"}))
	f.Fuzz(func(t *testing.T, worksheetXML []byte) {
		workbook, err := excelize.OpenReader(strings.NewReader(template))
		require.NoError(t, err)
		workbook.Pkg.Store("xl/worksheets/sheet1.xml", worksheetXML)
		checkFile(t, contract, []byte(saveWorkbook(t, workbook)))
	})
}

func loadContract(f *testing.F) *openapi3.T {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	require.NoError(f, err)
	return contract
}

func checkFile(t *testing.T, contract *openapi3.T, content []byte) {
	for kind := range layouts {
		report, err := parseFile(t.Context(), kind, content)
		if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			continue
		}
		require.NoError(t, err)
		for current := range iterateNewRows(report.Rows) {
			requireValidRow(t, contract, current)
		}
	}
}

func requireValidRow(t *testing.T, contract *openapi3.T, current *api.ImportRow) {
	encoded, err := json.Marshal(current)
	require.NoError(t, err)
	var decoded any
	require.NoError(t, json.Unmarshal(encoded, &decoded))
	require.NoError(t, contract.Components.Schemas["ImportRow"].Value.VisitJSON(decoded))
}
