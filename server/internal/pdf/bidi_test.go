package pdf

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// The joined letter forms, from left to right.
const (
	joinedMuhammad = "\uFEAA\uFEE4\uFEA4\uFEE3"
	joinedAlAhmad  = "\uFEAA\uFEE4\uFEA3\uFEF7\u0627"
)

func TestLineIsOrderedForDrawingFromLeftToRight(t *testing.T) {
	for line, expected := range map[string]string{
		"Raum 12":                "Raum 12",
		"Олена Коваль":           "Олена Коваль",
		"محمد الأحمد":            joinedAlAhmad + " " + joinedMuhammad,
		"Raum 12, محمد, Raum 13": "Raum 12, " + joinedMuhammad + ", Raum 13",
		"محمد 12.5 الأحمد":       joinedAlAhmad + " 12.5 " + joinedMuhammad,
		"محمد 12":                "12 " + joinedMuhammad,
		"محمد ١٢":                "١٢ " + joinedMuhammad,
		"محمد · 50667 Köln":      joinedMuhammad + " · 50667 Köln",
		"محمد (الأحمد)":          "(" + joinedAlAhmad + ") " + joinedMuhammad,
		"Raum (محمد)":            "Raum (" + joinedMuhammad + ")",
	} {
		var drawn strings.Builder
		for _, part := range splitIntoRuns(line) {
			drawn.WriteString(part.text)
		}
		assert.Equal(t, expected, drawn.String(), line)
	}
}

func TestOnlyArabicTextGetsTheArabicFont(t *testing.T) {
	assert.Equal(t, []run{{text: "Raum "}, {text: joinedMuhammad, isArabic: true}}, splitIntoRuns("Raum محمد"))
}
