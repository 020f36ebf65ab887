package download_test

import (
	"archive/zip"
	"bytes"
	"io"
	"io/fs"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/download"
)

func writeArchive(output io.Writer, files []download.File) error {
	addFiles := func(archive download.Archive) error { return archive.AddSmallFiles(files) }
	return download.NewArchive("files.zip", time.Time{}, addFiles).Write(output)
}

func TestSmallFilesKeepTheirOrderAndContent(t *testing.T) {
	var files []download.File
	for index := range 9 {
		files = append(files, download.NewFile(strconv.Itoa(index), "", []byte("content "+strconv.Itoa(index))))
	}
	var output bytes.Buffer

	require.NoError(t, writeArchive(&output, files))

	reader, err := zip.NewReader(bytes.NewReader(output.Bytes()), int64(output.Len()))
	require.NoError(t, err)
	require.Len(t, reader.File, len(files))
	for index, file := range reader.File {
		content, err := fs.ReadFile(reader, file.Name)
		require.NoError(t, err)
		assert.Equal(t, files[index].Name, file.Name)
		assert.Equal(t, "content "+file.Name, string(content))
	}
}

func TestPanicInASmallFileFailsTheArchive(t *testing.T) {
	file := download.File{Name: "broken", Write: func(io.Writer) error { panic("index out of range") }}

	assert.ErrorContains(t, writeArchive(io.Discard, []download.File{file}), "index out of range")
}
