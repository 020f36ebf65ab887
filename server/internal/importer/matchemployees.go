package importer

import (
	"reflect"
	"slices"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/employee"
	"klarzeit/server/internal/textkey"
)

// createPersonKey also ignores the order of the words, so "Demir, Ayşe" equals "Ayşe Demir".
func createPersonKey(name string) string {
	words := strings.Fields(textkey.Create(strings.ReplaceAll(name, ",", " ")))
	slices.Sort(words)
	return strings.Join(words, " ")
}

// matchEmployees marks the new rows that repeat an earlier row or an existing employee.
func matchEmployees(rows []api.ImportRow, existing []employee.Employee) {
	markRepeatedEmployees(rows)

	numbersByName := map[string][]string{}
	takenNumbers := map[string]bool{}
	for _, current := range existing {
		nameKey := createPersonKey(current.Name)
		numbersByName[nameKey] = append(numbersByName[nameKey], current.PersonnelNumber)
		takenNumbers[current.PersonnelNumber] = true
	}
	for current := range iterateNewRows(rows) {
		nameKey, number := createPersonKey(current.Employee.Name), *current.Employee.PersonnelNumber
		namesakeNumbers := numbersByName[nameKey]
		// Excel may have dropped the leading zeros since the previous import.
		isSameNumber := func(other string) bool { return strings.TrimLeft(other, "0") == strings.TrimLeft(number, "0") }
		unnumberedIndex := slices.Index(namesakeNumbers, "")
		switch {
		case number == "":
			if len(namesakeNumbers) > 0 {
				current.Status = api.ImportRowStatusPresent
			}
		case slices.ContainsFunc(namesakeNumbers, isSameNumber):
			current.Status = api.ImportRowStatusPresent
		case takenNumbers[number]:
			markFaulty(current, new(api.ImportColumnPersonnelNumber), api.ImportFaultCauseTaken, number)
		case unnumberedIndex >= 0:
			// An employee without a number stands for one row, so a further namesake is new.
			namesakeNumbers[unnumberedIndex] = number
			current.Status = api.ImportRowStatusPresent
		}
	}
}

// markRepeatedEmployees treats namesakes as one person unless both have their own personnel number.
func markRepeatedEmployees(rows []api.ImportRow) {
	rowsByNumber := map[string]*api.ImportRow{}
	rowsByName := map[string]*api.ImportRow{}
	for current := range iterateNewRows(rows) {
		nameKey, number := createPersonKey(current.Employee.Name), *current.Employee.PersonnelNumber
		earlier := rowsByNumber[number]
		if namesake := rowsByName[nameKey]; namesake != nil && (number == "" || *namesake.Employee.PersonnelNumber == "") {
			earlier = namesake
		}
		if earlier != nil {
			markRepetition(current, earlier, reflect.DeepEqual(current.Employee, earlier.Employee))
			continue
		}
		rowsByName[nameKey] = current
		if number != "" {
			rowsByNumber[number] = current
		}
	}
}
