package live

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

const (
	// BearerProtocol is the subprotocol that a phone offers ahead of its token.
	BearerProtocol = "bearer"

	pingInterval    = 30 * time.Second
	readTimeout     = 2*pingInterval + writeTimeout
	writeTimeout    = 10 * time.Second
	maxMessageBytes = 512
)

// AccessCheck returns an error once the credential that opened a socket has ended.
type AccessCheck func(ctx context.Context) error

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{BearerProtocol},
	ReadBufferSize:  maxMessageBytes,
	WriteBufferSize: maxMessageBytes,
	CheckOrigin:     func(*http.Request) bool { return true },                // httpapi has checked it
	Error:           func(http.ResponseWriter, *http.Request, int, error) {}, // httpapi renders it
}

// ServeSocket upgrades request and forwards the events of topic until either side disconnects or
// checkAccess fails.
func (b *Broker) ServeSocket(writer http.ResponseWriter, request *http.Request, topic uuid.UUID, checkAccess AccessCheck) error {
	events := b.subscribers.add(topic)
	defer b.subscribers.remove(topic, events)
	if err := checkAccess(request.Context()); err != nil {
		return err
	}
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.New(http.StatusBadRequest, "invalid_request", "this route needs a WebSocket handshake")
	}
	defer socket.Close()

	ctx, cancel := context.WithCancel(context.WithoutCancel(request.Context()))
	defer cancel()
	go func() {
		discardMessages(socket)
		cancel()
	}()
	forwardEvents(ctx, socket, events, checkAccess)
	return nil
}

// discardMessages reads, as gorilla/websocket needs for control frames, until the peer is gone.
func discardMessages(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	socket.SetReadLimit(maxMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}

// forwardEvents is the socket's only writer. It also checks access with every ping, which covers
// expiry and a revocation while Redis is down.
func forwardEvents(ctx context.Context, socket *websocket.Conn, events subscriber, checkAccess AccessCheck) {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err := error(nil); err == nil; {
		select {
		case <-ctx.Done():
			return
		case <-pings.C:
			if err = checkAccess(ctx); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
			}
		case eventType, isOpen := <-events:
			switch {
			case !isOpen:
				return
			case eventType == accessChanged:
				err = checkAccess(ctx)
			default:
				err = writeEvent(socket, eventType)
			}
		}
	}
}

func writeEvent(socket *websocket.Conn, eventType api.LiveEventType) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(api.LiveEvent{Type: eventType})
}
