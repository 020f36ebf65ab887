package apitest

import (
	"errors"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
)

// Socket is an open WebSocket for live events.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenSocket connects to /live or /plan/live with the client's credential. Events of earlier
// requests may still arrive on it.
func (c *Client) OpenSocket(path string) *Socket {
	t := c.Server.T
	t.Helper()
	c.Server.StartEvents()
	socketURL := "ws" + strings.TrimPrefix(c.Server.URL, "http") + "/api" + path
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, c.Header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{t: t, connection: connection}
}

// WaitForEvent reads until an event of expectedType arrives, and returns the types before it.
func (s *Socket) WaitForEvent(expectedType api.LiveEventType) (earlierTypes []api.LiveEventType) {
	s.t.Helper()
	for {
		var event api.LiveEvent
		require.NoError(s.t, s.connection.ReadJSON(&event), "no %s event arrived", expectedType)
		if event.Type == expectedType {
			return earlierTypes
		}
		earlierTypes = append(earlierTypes, event.Type)
	}
}

// WaitForClose reads until the server closes the socket.
func (s *Socket) WaitForClose() {
	s.t.Helper()
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			timeout, isNetworkError := errors.AsType[net.Error](err)
			require.False(s.t, isNetworkError && timeout.Timeout(), "the socket stayed open")
			return
		}
	}
}
