// Package download describes a file that is written while it is sent.
package download

import (
	"io"
	"strings"
	"unicode"
)

// File is a download. Every refusal happens before Write is called.
type File struct {
	Name        string
	ContentType string
	Write       func(io.Writer) error
}

// The values of File.ContentType that several packages use.
const (
	ContentTypePDF  = "application/pdf"
	ContentTypeXLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
)

// NewFile returns a download of content that is already in memory.
func NewFile(name, contentType string, content []byte) File {
	return File{Name: name, ContentType: contentType, Write: func(output io.Writer) error {
		_, err := output.Write(content)
		return err
	}}
}

// maxNamePartRunes keeps a name of two-byte letters below the 255 bytes that file systems allow.
const maxNamePartRunes = 60

// ToNamePart reduces a user's text to letters, digits and hyphens, which are safe in a file name.
func ToNamePart(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return !unicode.In(r, unicode.Letter, unicode.Mark, unicode.Digit) })
	runes := []rune(strings.Join(words, "-"))
	return string(runes[:min(len(runes), maxNamePartRunes)])
}
