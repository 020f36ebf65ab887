package httpapi

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/http"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/download"
)

const uploadFieldName = "file"

// readUpload returns the content of the form's first part, which must be named "file".
func readUpload(form *multipart.Reader, maxBytes int64) ([]byte, error) {
	part, err := form.NextPart()
	if err != nil || part.FormName() != uploadFieldName {
		return nil, apperror.Invalid(uploadFieldName, "required", `the form must start with the part "file"`)
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, part, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err != nil && !isTooLarge {
		return nil, apperror.Invalid(uploadFieldName, "invalid", "the upload is incomplete")
	}
	return content, err
}

// formatAttachment returns the Content-Disposition of a download. fileName may hold any text.
func formatAttachment(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}

// sendDownload streams file, so its handler returns no response object.
func sendDownload(writer http.ResponseWriter, file download.File) error {
	writer.Header().Set("Content-Type", file.ContentType)
	writer.Header().Set("Content-Disposition", formatAttachment(file.Name))
	return file.Write(writer)
}
