package pdf

import (
	"regexp"
	"slices"
	"strings"

	"github.com/signintech/gopdf"
)

// run is text for one font, in the order in which it is drawn from left to right.
type run struct {
	text     string
	isArabic bool
}

const (
	arabicLetter = `[^\P{Arabic}\p{N}]`
	// arabicWord includes the vowel marks and the tatweel, which Unicode assigns to no script.
	arabicWord   = arabicLetter + `(?:` + arabicLetter + `|[\p{Mn}\x{0640}])*`
	arabicPhrase = arabicWord + `(?:\PL*` + arabicWord + `)*`
	number       = `\p{Nd}+(?:[.,:/]\p{Nd}+)*`
)

var (
	// A right-to-left span has no other script's letter. It takes in a bracket that closes after its
	// last word, and a number that ends the line.
	rightToLeftSpanPattern = regexp.MustCompile(
		`(?:` + arabicPhrase + `[^\pL)]*\([^\pL(]*` + arabicPhrase + `\)|` + arabicPhrase + `)(?: +` + number + `$)?`)
	spanTokenPattern   = regexp.MustCompile(arabicWord + `|` + number + `|.`)
	arabicWordPattern  = regexp.MustCompile(`^` + arabicWord)
	fontSegmentPattern = regexp.MustCompile(`[\x{0600}-\x{077F}]+|[^\x{0600}-\x{077F}]+`)
	bracketMirror      = strings.NewReplacer("(", ")", ")", "(", "[", "]", "]", "[", "«", "»", "»", "«")
)

// splitIntoRuns lays out one line of a left-to-right page. gopdf.ToArabic joins letters but
// reverses all of its input, digits included, so it gets single Arabic words only.
func splitIntoRuns(line string) []run {
	if !strings.ContainsFunc(line, isArabic) {
		return []run{{text: line}}
	}
	var runs []run
	offset := 0
	for _, span := range rightToLeftSpanPattern.FindAllStringIndex(line, -1) {
		runs = append(runs, splitByFont(line[offset:span[0]])...)
		runs = append(runs, reverseSpan(line[span[0]:span[1]])...)
		offset = span[1]
	}
	return append(runs, splitByFont(line[offset:])...)
}

func reverseSpan(span string) []run {
	var runs []run
	for _, token := range slices.Backward(spanTokenPattern.FindAllString(span, -1)) {
		if arabicWordPattern.MatchString(token) {
			runs = append(runs, run{text: gopdf.ToArabic(token), isArabic: true})
		} else {
			runs = append(runs, splitByFont(bracketMirror.Replace(token))...)
		}
	}
	return runs
}

// splitByFont separates Arabic digits and punctuation, which Inter lacks, from other text.
func splitByFont(text string) []run {
	var runs []run
	for _, segment := range fontSegmentPattern.FindAllString(text, -1) {
		runs = append(runs, run{text: segment, isArabic: strings.ContainsFunc(segment, isArabic)})
	}
	return runs
}

// isArabic matches the blocks from Arabic to Arabic Supplement.
func isArabic(character rune) bool {
	return character >= 0x0600 && character <= 0x077F
}
