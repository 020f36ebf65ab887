package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/apitest"
)

func TestConsoleFilesAreServedBesideTheAPI(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, os.CopyFS(server.App.Dependencies.Config.ConsoleDir, fstest.MapFS{
		"index.html":        {Data: []byte("index page")},
		"assets/app-1a2.js": {Data: []byte("script")},
	}))

	for _, testCase := range []struct {
		path           string
		expectedStatus int
		expectedBody   string
	}{
		{"/", http.StatusOK, "index page"},
		{"/invoices/1", http.StatusOK, "index page"},
		{"/assets/app-1a2.js", http.StatusOK, "script"},
		{"/assets/app-000.js", http.StatusNotFound, "not_found"},
		{"/assets/", http.StatusNotFound, "not_found"},
		{"/api/unknown", http.StatusNotFound, "not_found"},
	} {
		recorder := httptest.NewRecorder()

		server.App.Handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, testCase.path, nil))

		assert.Equal(t, testCase.expectedStatus, recorder.Code, testCase.path)
		assert.Contains(t, recorder.Body.String(), testCase.expectedBody, testCase.path)
	}
}
