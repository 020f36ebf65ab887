// Package download describes a file that is written while it is sent.
package download

import (
	"archive/zip"
	"io"
	"strings"
	"time"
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

// Archive adds files to a ZIP download.
type Archive struct {
	writer     *zip.Writer
	modifiedAt time.Time
}

// NewArchive returns a ZIP download whose files addFiles writes.
func NewArchive(name string, modifiedAt time.Time, addFiles func(Archive) error) File {
	return File{Name: name, ContentType: "application/zip", Write: func(output io.Writer) error {
		archive := Archive{writer: zip.NewWriter(output), modifiedAt: modifiedAt}
		if err := addFiles(archive); err != nil {
			return err
		}
		return archive.writer.Close()
	}}
}

// AddFile writes file into the archive.
func (a Archive) AddFile(file File) error {
	output, err := a.writer.CreateHeader(&zip.FileHeader{Name: file.Name, Method: zip.Deflate, Modified: a.modifiedAt})
	if err != nil {
		return err
	}
	return file.Write(output)
}

// maxNamePartRunes keeps a name of two-byte letters below the 255 bytes that file systems allow.
const maxNamePartRunes = 60

// ToNamePart reduces a user's text to letters, digits and hyphens, which are safe in a file name.
func ToNamePart(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return !unicode.In(r, unicode.Letter, unicode.Mark, unicode.Digit) })
	runes := []rune(strings.Join(words, "-"))
	return string(runes[:min(len(runes), maxNamePartRunes)])
}
