// Package pdftest reads the text of the files that package pdf writes.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	objectPattern    = regexp.MustCompile(`(?s)(\d+) 0 obj\n(.*?)endobj\n`)
	fontNamePattern  = regexp.MustCompile(`/(F\d+) (\d+) 0 R`)
	toUnicodePattern = regexp.MustCompile(`/ToUnicode (\d+) 0 R`)
	glyphPattern     = regexp.MustCompile(`<(\w{4})><\w{4}><(\w{4})>`)
	contentsPattern  = regexp.MustCompile(`/Contents +(\d+) 0 R`)
	textPattern      = regexp.MustCompile(`(?s)/(F\d+) [\d.]+ Tf.*?\[<(\w*)>\] TJ`)
	glyphIDPattern   = regexp.MustCompile(`\w{4}`)
)

// ReadPages returns the text of each page, with one line for each run in the order of drawing.
func ReadPages(t testing.TB, file []byte) []string {
	t.Helper()
	objects := map[string]string{}
	for _, match := range objectPattern.FindAllStringSubmatch(string(file), -1) {
		objects[match[1]] = match[2]
	}
	characters := map[string]rune{} // by font name and glyph id
	for _, font := range fontNamePattern.FindAllStringSubmatch(string(file), -1) {
		unicodeMap := objects[toUnicodePattern.FindStringSubmatch(objects[font[2]])[1]]
		for _, glyph := range glyphPattern.FindAllStringSubmatch(unicodeMap, -1) {
			codePoint, err := strconv.ParseInt(glyph[2], 16, 32)
			require.NoError(t, err)
			characters[font[1]+glyph[1]] = rune(codePoint)
		}
	}

	var pages []string
	for _, contents := range contentsPattern.FindAllStringSubmatch(string(file), -1) {
		var page strings.Builder
		for _, run := range textPattern.FindAllStringSubmatch(inflateStream(t, objects[contents[1]]), -1) {
			for _, glyphID := range glyphIDPattern.FindAllString(run[2], -1) {
				page.WriteRune(characters[run[1]+glyphID])
			}
			page.WriteByte('\n')
		}
		pages = append(pages, page.String())
	}
	return pages
}

// ReadText returns the text of all pages, with a space between runs.
func ReadText(t testing.TB, file []byte) string {
	t.Helper()
	return strings.Join(strings.Fields(strings.Join(ReadPages(t, file), "")), " ")
}

func inflateStream(t testing.TB, object string) string {
	t.Helper()
	_, stream, _ := bytes.Cut([]byte(object), []byte("stream\n"))
	reader, err := zlib.NewReader(bytes.NewReader(stream))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(content)
}
