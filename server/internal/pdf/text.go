package pdf

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	millimetresPerPoint = 25.4 / 72
	lineSpacing         = 1.4
	// baselineOffset centres Inter's capitals in a line, as a fraction of the line height.
	baselineOffset = 0.76
	minFontSize    = 4.0
	fontSizeStep   = 0.25
)

// Alignment positions a line within its width.
type Alignment int

// The values of Alignment.
const (
	AlignLeft Alignment = iota
	AlignRight
	AlignCenter
)

// Style describes text.
type Style struct {
	Size      float64
	Bold      bool
	Color     Color
	Alignment Alignment
}

// LineHeight is the distance between two lines.
func (s Style) LineHeight() float64 {
	return s.Size * millimetresPerPoint * lineSpacing
}

// WithAlignment returns a copy of s with another alignment.
func (s Style) WithAlignment(alignment Alignment) Style {
	s.Alignment = alignment
	return s
}

// WriteParagraph draws text across the content width at Y, with page breaks, and advances Y.
func (d *Document) WriteParagraph(text string, style Style) {
	for _, line := range d.WrapText(text, d.ContentWidth(), style) {
		d.EnsureSpace(style.LineHeight())
		d.Y += d.drawLines([]string{line}, MarginLeft, d.Y, d.ContentWidth(), style)
	}
}

// DrawText draws text wrapped to width, with its top left corner at x, y, and returns its height.
func (d *Document) DrawText(text string, x, y, width float64, style Style) float64 {
	return d.drawLines(d.WrapText(text, width, style), x, y, width, style)
}

// MeasureHeight returns the height of text wrapped to width.
func (d *Document) MeasureHeight(text string, width float64, style Style) float64 {
	return float64(len(d.WrapText(text, width, style))) * style.LineHeight()
}

// ShrinkToFit returns style with the largest font size at which text fits width and height.
func (d *Document) ShrinkToFit(text string, width, height float64, style Style) Style {
	for style.Size > minFontSize && d.MeasureHeight(text, width, style) > height {
		style.Size -= fontSizeStep
	}
	return style
}

// MeasureWidth returns the width of one line.
func (d *Document) MeasureWidth(line string, style Style) float64 {
	width := 0.0
	for _, part := range splitIntoRuns(line) {
		width += d.measureRun(part, style)
	}
	return width
}

// WrapText breaks text at line feeds and spaces, and within a word that is wider than width.
func (d *Document) WrapText(text string, width float64, style Style) []string {
	var lines []string
	for paragraph := range strings.Lines(norm.NFC.String(text)) {
		line := ""
		for _, word := range strings.FieldsFunc(paragraph, isWordSeparator) {
			if line != "" && d.MeasureWidth(line+" "+word, style) <= width {
				line += " " + word
				continue
			}
			if line != "" {
				lines = append(lines, line)
			}
			parts := d.breakWord(word, width, style)
			lines, line = append(lines, parts[:len(parts)-1]...), parts[len(parts)-1]
		}
		lines = append(lines, line)
	}
	return lines
}

func isWordSeparator(character rune) bool {
	return character == ' ' || unicode.IsControl(character)
}

func (d *Document) breakWord(word string, width float64, style Style) []string {
	if d.MeasureWidth(word, style) <= width {
		return []string{word}
	}
	var parts []string
	part := ""
	for _, character := range word {
		if part != "" && d.MeasureWidth(part+string(character), style) > width {
			parts, part = append(parts, part), ""
		}
		part += string(character)
	}
	return append(parts, part)
}

func (d *Document) drawLines(lines []string, x, y, width float64, style Style) float64 {
	d.writer.SetTextColor(style.Color.Red, style.Color.Green, style.Color.Blue)
	for index, line := range lines {
		left := x
		switch style.Alignment {
		case AlignRight:
			left += width - d.MeasureWidth(line, style)
		case AlignCenter:
			left += (width - d.MeasureWidth(line, style)) / 2
		}
		baseline := y + (float64(index)+baselineOffset)*style.LineHeight()
		for _, part := range splitIntoRuns(line) {
			d.writer.SetXY(left, baseline)
			left += d.measureRun(part, style)
			d.recordError(d.writer.Text(part.text))
		}
	}
	return float64(len(lines)) * style.LineHeight()
}

// measureRun leaves the run's font selected.
func (d *Document) measureRun(part run, style Style) float64 {
	d.selectFont(getFontName(part.isArabic, style.Bold), style.Size)
	width, err := d.writer.MeasureTextWidth(part.text)
	d.recordError(err)
	return width
}
