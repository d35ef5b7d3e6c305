export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketEvents {
  open(): void;
  message(text: string): void;
  close(): void;
}

export interface Clock {
  now(): number;
  /** Returns the function that cancels it. */
  after(delayMs: number, run: () => void): () => void;
}

/** All that the client takes from the outside world, so that a simulation can supply its own. */
export interface Platform extends Clock {
  post(request: HttpRequest): Promise<{ status: number; body: string }>;
  openSocket(url: string, events: SocketEvents): Socket;
  /** From 0 up to 1. */
  random(): number;
}

/** The globals of a browser or of React Native. */
export function standardPlatform(): Platform {
  return {
    now: Date.now,
    random: Math.random,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
    async post({ url, ...request }) {
      const response = await fetch(url, { method: 'POST', ...request });
      return { status: response.status, body: await response.text() };
    },
    openSocket(url, events) {
      const socket = new WebSocket(url);
      socket.onopen = events.open;
      socket.onmessage = ({ data }) => events.message(data);
      socket.onclose = events.close;
      return socket;
    },
  };
}
