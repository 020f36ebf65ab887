package importer

import (
	"regexp"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/textkey"
)

// layout describes the columns of one kind of import.
type layout struct {
	columnsByKey map[string]api.ImportColumn
	// requiredColumns holds groups of alternatives. A file has one column of each group.
	requiredColumns [][]api.ImportColumn
}

var layouts = map[api.ImportKind]layout{
	api.ImportKindEmployees: {
		requiredColumns: [][]api.ImportColumn{{api.ImportColumnName, api.ImportColumnLastName}},
		columnsByKey: indexSpellings(map[api.ImportColumn]string{
			api.ImportColumnName:            "Name, Full name, Employee, Employee name, Cleaner, Mitarbeiter, Mitarbeiterin, Mitarbeitername, Reinigungskraft",
			api.ImportColumnFirstName:       "First name, Given name, Vorname",
			api.ImportColumnLastName:        "Last name, Surname, Family name, Nachname, Familienname",
			api.ImportColumnLanguage:        "Language, Sprache, Muttersprache",
			api.ImportColumnPersonnelNumber: "Personnel number, Personnel no, Staff number, Employee number, Employee ID, Personalnummer, Personal-Nr, Pers-Nr, PNr, Mitarbeiternummer, Mitarbeiter-Nr",
			api.ImportColumnPhone:           "Phone, Phone number, Telephone, Tel, Telefon, Telefonnummer, Telefon-Nr, Tel-Nr, Rufnummer",
			api.ImportColumnMobile:          "Mobile, Mobile phone, Mobile number, Mobil, Mobilnummer, Mobiltelefon, Handy, Handynummer",
		}),
	},
	api.ImportKindSites: {
		requiredColumns: [][]api.ImportColumn{
			{api.ImportColumnName}, {api.ImportColumnClientName}, {api.ImportColumnAddress, api.ImportColumnStreet},
		},
		columnsByKey: indexSpellings(map[api.ImportColumn]string{
			api.ImportColumnName:        "Name, Site, Site name, Objekt, Objektname, Objektbezeichnung, Bezeichnung, Einsatzort",
			api.ImportColumnClientName:  "Client, Client name, Customer, Customer name, Kunde, Kundenname, Auftraggeber",
			api.ImportColumnAddress:     "Address, Adresse, Anschrift, Objektadresse",
			api.ImportColumnStreet:      "Street, Street and number, Straße, Str, Straße und Hausnummer, Straße/Hausnummer, Straße/Nr",
			api.ImportColumnHouseNumber: "House number, Hausnummer, Haus-Nr, HNr",
			api.ImportColumnPostalCode:  "Postal code, Postcode, ZIP, ZIP code, PLZ, Postleitzahl",
			api.ImportColumnCity:        "City, Town, Ort, Stadt, PLZ/Ort",
			api.ImportColumnHourlyRate:  "Hourly rate, Rate, Stundensatz, Stundensatz netto, Stundenpreis, Stundenverrechnungssatz, SVS",
			api.ImportColumnRadius:      "Radius, Umkreis",
			api.ImportColumnLat:         "Latitude, Lat, Breitengrad",
			api.ImportColumnLng:         "Longitude, Lng, Lon, Längengrad",
			api.ImportColumnNotes:       "Notes, Note, Comment, Comments, Hinweise, Hinweis, Notizen, Notiz, Bemerkung, Bemerkungen",
		}),
	},
}

var (
	umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue")
	// annotationPattern matches what follows a header, such as "(optional)", "in EUR" or "m".
	annotationPattern      = regexp.MustCompile(`\(.*?\)|\[.*?\]|[ _](in )?(eur|euro|€|m|meter|metern)(/h|/std\.?)?$`)
	nonAlphanumericPattern = regexp.MustCompile(`[^\pL\pN]+`)
)

// createSpellingKey ignores case, punctuation, annotations and the spelling of umlauts.
func createSpellingKey(text string) string {
	key := annotationPattern.ReplaceAllString(umlautReplacer.Replace(textkey.Create(text)), "")
	return nonAlphanumericPattern.ReplaceAllString(key, "")
}

// indexSpellings inverts comma-separated lists of spellings.
func indexSpellings[T comparable](spellingsByValue map[T]string) map[string]T {
	valuesByKey := map[string]T{}
	for value, spellings := range spellingsByValue {
		for spelling := range strings.SplitSeq(spellings, ",") {
			valuesByKey[createSpellingKey(spelling)] = value
		}
	}
	return valuesByKey
}
