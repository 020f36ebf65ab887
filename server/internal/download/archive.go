package download

import (
	"bytes"
	"fmt"
	"io"
	"runtime/debug"
	"slices"
	"time"

	"github.com/klauspost/compress/zip"
	"golang.org/x/sync/errgroup"
)

// maxConcurrentFiles bounds the cores and the memory that AddSmallFiles takes.
const maxConcurrentFiles = 4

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

// AddSmallFiles produces several files at once in memory, and writes them into the archive in order.
func (a Archive) AddSmallFiles(files []File) error {
	for chunk := range slices.Chunk(files, maxConcurrentFiles) {
		contents := make([]bytes.Buffer, len(chunk))
		var group errgroup.Group
		for index, file := range chunk {
			group.Go(func() error { return writeRecovering(file, &contents[index]) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
		for index, file := range chunk {
			if err := a.AddFile(NewFile(file.Name, file.ContentType, contents[index].Bytes())); err != nil {
				return err
			}
		}
	}
	return nil
}

// writeRecovering returns a panic as an error: outside a request's goroutine it would end the process.
func writeRecovering(file File, output io.Writer) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return file.Write(output)
}
