package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/importer"
)

const (
	employeeHeader = "Name;Personalnummer\n"
	siteHeader     = "Objekt;Kunde;Adresse\n"
)

func uploadFile(manager *apitest.Manager, path, content string) apitest.Response {
	return manager.Upload(http.MethodPost, "/imports/"+path, "list.csv", []byte(content))
}

// previewRows returns the status of each row, or the cause of its first fault.
func previewRows(manager *apitest.Manager, kind, content string) (outcomes []string) {
	for _, row := range apitest.Decode[api.ImportReport](uploadFile(manager, kind+"/preview", content)).Rows {
		outcome := string(row.Status)
		if len(row.Faults) > 0 {
			outcome = string(row.Faults[0].Cause)
		}
		outcomes = append(outcomes, outcome)
	}
	return outcomes
}

func createRows(rowFormat string, rowCount int) string {
	var rows strings.Builder
	for index := range rowCount {
		fmt.Fprintf(&rows, rowFormat+"\n", index+1)
	}
	return rows.String()
}

func TestAPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	assert.Equal(t, []string{"new"}, previewRows(manager, "sites", siteHeader+"Büro;Weber;Ring 1"))

	assert.Zero(t, manager.Server.CountRows("sites")+manager.Server.CountRows("clients"))
}

func TestImportedSitesShareTheirClientAndTakeTheDefaultRate(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.Patch("/company", apitest.Object{"defaultHourlyRateCents": 2850}).RequireSuccess()

	uploadFile(manager, "sites", "Objekt;Kunde;Adresse;Stundensatz\nA;Weber;Ring 1;25,50\nB;WEBER;Ring 2;").RequireSuccess()

	sites := apitest.Decode[api.SiteList](manager.Get("/sites")).Items
	require.Len(t, sites, 2)
	assert.Equal(t, sites[0].ClientID, sites[1].ClientID)
	assert.Equal(t, []int{2550, 2850}, []int{sites[0].HourlyRateCents, sites[1].HourlyRateCents})
}

func TestOneFaultyRowPreventsTheWholeImport(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	uploadFile(manager, "employees", employeeHeader+"Anna;1\n;2").RequireError(http.StatusUnprocessableEntity, "faulty_rows")

	assert.Zero(t, manager.Server.CountRows("employees"))
}

func TestImportingTwiceAtOnceAddsEachRowOnce(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() {
			assert.Equal(t, http.StatusOK, uploadFile(manager, "employees", employeeHeader+"Anna;007\nMarek;").Status)
			assert.Equal(t, http.StatusOK, uploadFile(manager, "sites", siteHeader+"Filiale;Weber;Ring 1\nFiliale;Weber;Ring 2").Status)
		})
	}
	group.Wait()

	assert.Equal(t, 2, manager.Server.CountRows("employees"))
	assert.Equal(t, 2, manager.Server.CountRows("sites"))
}

func TestEmployeesAreMatchedByNameAndPersonnelNumber(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.CreateEmployee("Şükrü Yıldız", apitest.Object{"personnelNumber": "007"})
	manager.CreateEmployee("Anna Nowak")
	manager.Server.RegisterCompany().CreateEmployee("Marek", apitest.Object{"personnelNumber": "9"})

	for rows, expected := range map[string][]string{
		"YILDIZ, ŞÜKRÜ;":             {"present"},
		"Şükrü Yıldız;7":             {"present"},
		"Şükrü Yıldız;008":           {"new"},
		"Marek;007":                  {"taken"},
		"Anna Nowak;1\nAnna Nowak;2": {"present", "new"},
		"Marek;9\nMarek;9":           {"new", "present"},
		"Marek;9\nOlena;9":           {"new", "conflicting_row"},
		"Marek;9\nMarek;":            {"new", "conflicting_row"},
	} {
		assert.Equal(t, expected, previewRows(manager, "employees", employeeHeader+rows), rows)
	}
}

func TestSitesAreMatchedByNameClientAndAddress(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.CreateSite("Büro", apitest.Object{"clientName": "Weber", "address": "Hohe Straße 12, Köln"})

	for rows, expected := range map[string][]string{
		"BÜRO;weber;Hohe Str. 12 Köln":                            {"present"},
		"Büro;Schmidt;Hohe Straße 12, Köln":                       {"new"},
		"Büro;Weber;Ring 1, Bonn":                                 {"other_address"},
		"Büro;Weber;Ring 1, Bonn\nBüro;Weber;Hohe Straße 12 Köln": {"new", "present"},
	} {
		assert.Equal(t, expected, previewRows(manager, "sites", siteHeader+rows), rows)
	}
}

func TestFiveThousandRowsAreImported(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	uploadFile(manager, "employees", employeeHeader+createRows("Person %[1]d;%[1]d", 5000)).RequireSuccess()
	uploadFile(manager, "sites", siteHeader+createRows("Site %[1]d;Client %[1]d;Ring %[1]d", 5000)).RequireSuccess()

	for _, table := range []string{"employees", "sites", "clients", "site_rates"} {
		assert.Equal(t, 5000, manager.Server.CountRows(table), table)
	}
}

func TestAFileOver5MiBIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	uploadFile(manager, "employees", strings.Repeat("\n", importer.MaxFileBytes+1)).
		RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestTheTemplateIsAnAttachmentInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	response := manager.Get("/imports/sites/template?language=de").RequireSuccess()

	assert.Equal(t, "attachment; filename=Objekte.xlsx", response.Header.Get("Content-Disposition"))
}
