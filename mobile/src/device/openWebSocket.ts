import type { SocketListener, Unsubscribe } from './Device';

/** Implements `Network.openSocket` with the platform's WebSocket. */
export function openWebSocket(
  url: string,
  protocols: string[],
  listener: SocketListener,
): Unsubscribe {
  const socket = new WebSocket(url, protocols);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = event => listener.onMessage(String(event.data));
  socket.onclose = () => listener.onClose();
  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
