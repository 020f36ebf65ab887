package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"klarzeit/server/internal/apperror"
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
