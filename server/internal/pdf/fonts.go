package pdf

import (
	"embed"
	"sync"
	"unicode"

	"github.com/signintech/gopdf"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

const (
	latinRegular  = "Inter-Regular"
	latinBold     = "Inter-SemiBold"
	arabicRegular = "NotoSansArabic-Regular"
	arabicBold    = "NotoSansArabic-SemiBold"
)

// loadFonts parses the fonts once for all documents.
var loadFonts = sync.OnceValues(func() (*gopdf.FontContainer, error) {
	container := &gopdf.FontContainer{}
	for _, name := range []string{latinRegular, latinBold, arabicRegular, arabicBold} {
		content, err := fontFiles.ReadFile("fonts/" + name + ".ttf")
		if err != nil {
			return nil, err
		}
		option := gopdf.TtfOption{OnGlyphNotFoundSubstitute: substituteMissingGlyph}
		if err := container.AddTTFFontDataWithOption(name, content, option); err != nil {
			return nil, err
		}
	}
	return container, nil
})

// substituteMissingGlyph keeps a missing letter visible, and blanks a symbol such as an emoji.
func substituteMissingGlyph(character rune) rune {
	if unicode.IsLetter(character) {
		return '?'
	}
	return ' '
}

func getFontName(isArabic, isBold bool) string {
	switch {
	case isArabic && isBold:
		return arabicBold
	case isArabic:
		return arabicRegular
	case isBold:
		return latinBold
	default:
		return latinRegular
	}
}

// selectFont embeds a font at its first use, so a document without Arabic carries no Arabic font.
func (d *Document) selectFont(name string, size float64) {
	if !d.embeddedFonts[name] {
		d.embeddedFonts[name] = true
		d.recordError(d.writer.AddTTFFontFromFontContainer(name, d.fonts))
	}
	d.recordError(d.writer.SetFont(name, "", size))
}
