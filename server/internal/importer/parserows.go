package importer

import (
	"cmp"
	"regexp"
	"strings"

	"klarzeit/server/internal/api"
)

// The limits of NewEmployee and NewSite in the contract.
const (
	maxNameLength            = 120
	maxPersonnelNumberLength = 30
	maxPhoneLength           = 40
	maxAddressLength         = 300
	maxNotesLength           = 2000
	maxHourlyRateEuros       = 1000
	minRadiusM               = 50
	maxRadiusM               = 1000
)

// nonPersonPattern matches what stands below a staff list: a rule, a count, a total or a date line.
var nonPersonPattern = regexp.MustCompile(`(?i)^(summe|gesamt|gesamtsumme|insgesamt|anzahl|total|stand|seite|page)?\PL*$`)

var languagesByKey = indexSpellings(map[api.Language]string{
	api.LanguageDe: "de, German, Deutsch",
	api.LanguageTr: "tr, Turkish, Türkisch, Türkçe",
	api.LanguagePl: "pl, Polish, Polnisch, Polski",
	api.LanguageRo: "ro, Romanian, Rumänisch, Română",
	api.LanguageAr: "ar, Arabic, Arabisch, العربية",
	api.LanguageBg: "bg, Bulgarian, Bulgarisch, Български",
	api.LanguageEn: "en, English, Englisch",
	api.LanguageRu: "ru, Russian, Russisch, Русский",
	api.LanguageUk: "uk, ua, Ukrainian, Ukrainisch, Українська",
})

// parseRows marks each row as new or faulty.
func parseRows(source table, kind api.ImportKind) []api.ImportRow {
	rows := make([]api.ImportRow, len(source.rows))
	for index, current := range source.rows {
		reader := newCellReader(source, current)
		if kind == api.ImportKindEmployees {
			parsed := reader.readEmployee()
			rows[index] = reader.toImportRow()
			rows[index].Employee = &parsed
		} else {
			parsed := reader.readSite()
			rows[index] = reader.toImportRow()
			rows[index].Site = &parsed
		}
	}
	return rows
}

func (r *cellReader) readEmployee() api.NewEmployee {
	phoneColumn := api.ImportColumnPhone
	if r.getCell(r.row.texts, api.ImportColumnMobile) != "" {
		phoneColumn = api.ImportColumnMobile
	}
	name := r.requireText(api.ImportColumnName, r.readFullName(), maxNameLength)
	if nonPersonPattern.MatchString(name) {
		r.addFault(api.ImportColumnName, api.ImportFaultCauseInvalid)
	}
	const numberColumn = api.ImportColumnPersonnelNumber
	return api.NewEmployee{
		Name:            name,
		Language:        r.readLanguage(),
		PersonnelNumber: new(r.limitText(numberColumn, r.readIdentifier(numberColumn), maxPersonnelNumberLength)),
		Phone:           new(r.limitText(phoneColumn, r.readIdentifier(phoneColumn), maxPhoneLength)),
	}
}

// readFullName takes "Name" as the last name when it stands beside "Vorname", as German lists do.
func (r *cellReader) readFullName() string {
	name := r.readName(api.ImportColumnName)
	firstName, lastName := r.readName(api.ImportColumnFirstName), r.readName(api.ImportColumnLastName)
	if lastName == "" && strings.HasPrefix(name, firstName+" ") {
		return name
	}
	if firstName == "" && strings.HasSuffix(name, " "+lastName) {
		return name
	}
	if firstName != "" && lastName != "" {
		name = ""
	}
	return joinNonEmpty(" ", firstName, name, lastName)
}

func (r *cellReader) readLanguage() api.Language {
	text := r.readName(api.ImportColumnLanguage)
	language, isKnown := languagesByKey[createSpellingKey(truncateText(text, maxHeaderBytes))]
	if !isKnown && text != "" {
		r.addFault(api.ImportColumnLanguage, api.ImportFaultCauseInvalid)
	}
	return cmp.Or(language, api.LanguageDe)
}

func (r *cellReader) readSite() api.NewSite {
	parsed := api.NewSite{
		Name:            r.requireText(api.ImportColumnName, r.readName(api.ImportColumnName), maxNameLength),
		ClientName:      r.requireText(api.ImportColumnClientName, r.readName(api.ImportColumnClientName), maxNameLength),
		Address:         r.requireText(api.ImportColumnAddress, r.readAddress(), maxAddressLength),
		HourlyRateCents: r.readRateCents(),
		RadiusM:         r.readRadiusM(),
		Notes:           new(r.limitText(api.ImportColumnNotes, r.readText(api.ImportColumnNotes), maxNotesLength)),
	}
	parsed.Lat, parsed.Lng = r.readCoordinates()
	return parsed
}

// readAddress joins the parts to "street number, postal code city". It is empty without a street.
func (r *cellReader) readAddress() string {
	street := cmp.Or(r.readName(api.ImportColumnStreet), r.readName(api.ImportColumnAddress))
	if street == "" {
		return ""
	}
	street = joinNonEmpty(" ", street, r.readIdentifier(api.ImportColumnHouseNumber))
	locality := joinNonEmpty(" ", r.readIdentifier(api.ImportColumnPostalCode), r.readName(api.ImportColumnCity))
	if strings.HasSuffix(street, " "+locality) {
		return street
	}
	return joinNonEmpty(", ", street, locality)
}
