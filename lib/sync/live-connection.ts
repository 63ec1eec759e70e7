import type { SyncApi } from "@/lib/api/account-api";
import type { LiveAuthentication, LiveEvent } from "@/lib/api/generated";

import { getBackoffDelayMs } from "./backoff";

/** The part of a WebSocket that the engine uses. */
export interface LiveSocket {
  addEventListener(type: "open" | "close" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

export interface LiveConnectionOptions {
  api: SyncApi;
  openSocket(url: string): LiveSocket;
  /** The server is reachable, and changes may have been missed. */
  onReady(): void;
  /** The account's data changed, or the server ended the connection, as it does on a revocation. */
  onChange(): void;
}

/** Keeps a WebSocket open, with backoff, until the returned function is called. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function handleMessage({ data }: { data: unknown }): void {
    const event: LiveEvent = JSON.parse(String(data));
    if (isClosed) return;
    failureCount = 0;
    if (event.type === "ready") options.onReady();
    if (event.type === "changed") options.onChange();
  }

  function handleClose(): void {
    if (isClosed) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    options.onChange();
  }

  function connect(): void {
    socket = options.openSocket(options.api.liveUrl);
    socket.addEventListener("open", () => {
      const authentication: LiveAuthentication = { token: options.api.getToken() };
      socket.send(JSON.stringify(authentication));
    });
    socket.addEventListener("message", handleMessage);
    socket.addEventListener("close", handleClose);
    // A close event follows every error, but Node throws on an error that has no listener.
    socket.addEventListener("error", () => undefined);
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
