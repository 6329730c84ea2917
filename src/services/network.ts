export interface SocketHandlers {
  onMessage(data: string): void;
  /** Called once when the socket fails or the peer closes it, not after `close()`. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  /** The API's origin, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  /** Opens a WebSocket at `path`, with `token` in the Authorization header. */
  openSocket(path: string, token: string, handlers: SocketHandlers): Socket;
}
