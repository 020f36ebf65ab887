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

// OpenSocket starts the server's live broker and calls ConnectSocket. Events of earlier requests
// may still arrive on the socket.
func (c *Client) OpenSocket(path string) *Socket {
	c.Server.T.Helper()
	c.Server.StartEvents()
	return c.ConnectSocket(path)
}

// ConnectSocket connects to /live or /plan/live with the client's credential.
func (c *Client) ConnectSocket(path string) *Socket {
	t := c.Server.T
	t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.Server.URL, "http") + "/api" + path
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, c.Header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{t: t, connection: connection}
}

// WaitForEvent reads until an event of expectedType arrives, and returns the types before it.
func (s *Socket) WaitForEvent(expectedType api.LiveEventType) (earlierTypes []api.LiveEventType) {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	for {
		var event api.LiveEvent
		require.NoError(s.t, s.connection.ReadJSON(&event), "no %s event arrived", expectedType)
		if event.Type == expectedType {
			return earlierTypes
		}
		earlierTypes = append(earlierTypes, event.Type)
	}
}

// WaitForClose reads until the server closes the socket, and returns the event types before it.
func (s *Socket) WaitForClose() (earlierTypes []api.LiveEventType) {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	for {
		var event api.LiveEvent
		if err := s.connection.ReadJSON(&event); err != nil {
			timeout, isNetworkError := errors.AsType[net.Error](err)
			require.False(s.t, isNetworkError && timeout.Timeout(), "the socket stayed open")
			return earlierTypes
		}
		earlierTypes = append(earlierTypes, event.Type)
	}
}
