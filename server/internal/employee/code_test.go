package employee

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeCodeUndoesWhatKeyboardsDo(t *testing.T) {
	t.Parallel()
	for name, input := range map[string]string{
		"lower case and a space":       "k7mp 4xta",
		"hyphen":                       "K7MP-4XTA",
		"en dash and no-break space":   "K7MP\u00A0–4XTA",
		"Cyrillic capitals":            "К7МР4ХТА",
		"Cyrillic small letters":       "к7мр4хта",
		"Arabic-Indic digits":          "K٧MP٤XTA",
		"extended Arabic-Indic digits": "K۷MP۴XTA",
		"direction marks":              "\u200FK7MP4XTA\u200E\n",
		"full-width forms":             "Ｋ７ＭＰ４ＸＴＡ",
	} {
		assert.Equal(t, "K7MP4XTA", normalizeCode(input), name)
	}
}

func TestGeneratedCodesHaveEightUnambiguousCharacters(t *testing.T) {
	t.Parallel()
	for range 200 {
		code, err := generateCode()

		require.NoError(t, err)
		require.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, code)
	}
}
