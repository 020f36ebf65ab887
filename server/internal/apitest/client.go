package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
)

// Object is a JSON object in a request.
type Object = map[string]any

// MergeObjects returns a new object with the fields of base, replaced by those of overrides.
func MergeObjects(base Object, overrides ...Object) Object {
	merged := Object{}
	maps.Copy(merged, base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// Client calls the API. Paths leave out /api.
type Client struct {
	Server *Server
	// Header goes with every request. It takes over the session cookie that a reply sets.
	Header http.Header
}

// NewClient returns a client without credentials.
func (s *Server) NewClient() *Client {
	return &Client{Server: s, Header: http.Header{}}
}

// NewPhoneClient returns a client that sends token as its bearer token.
func (s *Server) NewPhoneClient(token string) *Client {
	return s.NewClient().WithHeader("Authorization", "Bearer "+token)
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.Header.Clone()
	header.Set(name, value)
	return &Client{Server: c.Server, Header: header}
}

// WithServer returns a copy of the client that calls another instance.
func (c *Client) WithServer(server *Server) *Client {
	return &Client{Server: server, Header: c.Header.Clone()}
}

func (c *Client) Get(path string) Response    { return c.Send(http.MethodGet, path, nil) }
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

func (c *Client) Post(path string, body any) Response  { return c.Send(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) Response   { return c.Send(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Send sends body as JSON. A []byte goes unchanged, and nil sends no body.
func (c *Client) Send(method, path string, body any) Response {
	c.Server.T.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.Server.T, err)
	}
	return c.sendContent(method, path, "application/json", content)
}

// Upload sends content as the part "file" of a multipart form.
func (c *Client) Upload(method, path, fileName string, content []byte) Response {
	t := c.Server.T
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.sendContent(method, path, form.FormDataContentType(), body.Bytes())
}

func (c *Client) sendContent(method, path, contentType string, content []byte) Response {
	t := c.Server.T
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+"/api"+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", contentType)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	for _, cookie := range response.Cookies() {
		c.Header.Set("Cookie", cookie.Name+"="+cookie.Value)
	}
	return Response{t: t, Status: response.StatusCode, Header: response.Header, Body: body}
}

// Response is a complete reply.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.True(r.t, r.Status/100 == 2, "expected a 2xx status, got %d: %s", r.Status, r.Body)
	return r
}

// RequireError fails the test unless the reply is a refusal with the status and code.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var refusal api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	require.Equal(r.t, expectedCode, refusal.Code)
	return refusal
}

// RequireInvalid fails the test unless the reply refuses field with the cause.
func (r Response) RequireInvalid(field, expectedCause string) {
	r.t.Helper()
	refusal := r.RequireError(http.StatusBadRequest, "invalid_request")
	require.NotNil(r.t, refusal.Fields, "body: %s", r.Body)
	require.Equal(r.t, expectedCause, (*refusal.Fields)[field], "body: %s", r.Body)
}

// Decode requires a 2xx reply and returns its body.
func Decode[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}
