package importer

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"klarzeit/server/internal/api"
)

// floatTolerance absorbs the binary error of a stored value, such as 25.100000000000001.
const floatTolerance = 1e-6

var (
	numberReplacer = strings.NewReplacer(",", ".", "−", "-")
	decimalPattern = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?$`)
	// groupedPattern matches 1.000,00 and 1,000.00, whose first separator groups thousands.
	groupedPattern = regexp.MustCompile(`^(\d{1,3})(?:\.(\d{3},\d+)|,(\d{3}\.\d+))$`)
	// thousandsPattern matches 1.000 and 1,000, which may be one or a thousand.
	thousandsPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)

	rateUnitPattern   = regexp.MustCompile(`(?i)€|euro?|/(h|std\.?|stunde)$|[.,][-–]+`)
	radiusUnitPattern = regexp.MustCompile(`(?i)m$`)
	degreeUnitPattern = regexp.MustCompile(`°$`)
)

// readNumeral returns the stored value of the cell without spaces and unit. A dash counts as empty.
func (r *cellReader) readNumeral(column api.ImportColumn, unitPattern *regexp.Regexp) string {
	text := strings.Join(strings.Fields(r.getCell(r.row.rawValues, column)), "")
	if strings.Trim(text, "-–") == "" {
		return ""
	}
	return unitPattern.ReplaceAllString(text, "")
}

// parseDecimal accepts a decimal comma or point. It returns nil for an empty or faulty numeral.
func (r *cellReader) parseDecimal(column api.ImportColumn, numeral string, minimum, maximum float64) *float64 {
	if numeral == "" {
		return nil
	}
	numeral = numberReplacer.Replace(groupedPattern.ReplaceAllString(numeral, "$1$2$3"))
	value, err := strconv.ParseFloat(numeral, 64)
	switch {
	case err != nil || !decimalPattern.MatchString(numeral):
		r.addFault(column, api.ImportFaultCauseInvalid)
	case value < minimum || value > maximum:
		r.addFault(column, api.ImportFaultCauseOutOfRange)
	default:
		return &value
	}
	return nil
}

// scaleToInteger returns value times factor, which must be a whole number.
func (r *cellReader) scaleToInteger(column api.ImportColumn, value *float64, factor float64) *int {
	if value == nil {
		return nil
	}
	scaled := *value * factor
	if math.Abs(scaled-math.Round(scaled)) > floatTolerance {
		r.addFault(column, api.ImportFaultCauseInvalid)
		return nil
	}
	return new(int(math.Round(scaled)))
}

func (r *cellReader) readRateCents() *int {
	const column = api.ImportColumnHourlyRate
	numeral := r.readNumeral(column, rateUnitPattern)
	if thousandsPattern.MatchString(numeral) {
		r.addFault(column, api.ImportFaultCauseAmbiguousNumber)
		return nil
	}
	return r.scaleToInteger(column, r.parseDecimal(column, numeral, 0, maxHourlyRateEuros), 100)
}

func (r *cellReader) readRadiusM() *int {
	const column = api.ImportColumnRadius
	// 1.000 can only be a thousand here, since one metre is out of range.
	numeral := r.readNumeral(column, radiusUnitPattern)
	if numberReplacer.Replace(numeral) == "1.000" {
		numeral = "1000"
	}
	return r.scaleToInteger(column, r.parseDecimal(column, numeral, minRadiusM, maxRadiusM), 1)
}

func (r *cellReader) readCoordinates() (lat, lng *float64) {
	latNumeral := r.readNumeral(api.ImportColumnLat, degreeUnitPattern)
	lngNumeral := r.readNumeral(api.ImportColumnLng, degreeUnitPattern)
	if latNumeral == "" && lngNumeral != "" {
		r.addFault(api.ImportColumnLat, api.ImportFaultCauseRequired)
	}
	if lngNumeral == "" && latNumeral != "" {
		r.addFault(api.ImportColumnLng, api.ImportFaultCauseRequired)
	}
	return r.parseDecimal(api.ImportColumnLat, latNumeral, -90, 90), r.parseDecimal(api.ImportColumnLng, lngNumeral, -180, 180)
}
