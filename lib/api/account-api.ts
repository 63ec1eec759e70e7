import type {
  ChatRequest,
  ChatResponse,
  ChatThread,
  DeviceRegistration,
  DeviceSession,
  Identities,
  LinkIdentityRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  PushTokenRequest,
} from "./generated";
import { type ApiResult, createRequestSender } from "./http-client";

/** For 10 MB on a slow mobile network. */
const LONG_REQUEST_TIMEOUT_MS = 120_000;
/** Slightly above the server's own timeout for the language model. */
const CHAT_TIMEOUT_MS = 50_000;
/** Half the server's maximum, so that parsing a page does not block input. */
const PULL_PAGE_SIZE = 1_000;

/** The routes that the sync engine uses. */
export interface SyncApi {
  /** The address of the WebSocket. */
  readonly liveUrl: string;
  getToken(): string;
  /** Takes effect on the next request. */
  setToken(token: string): void;
  registerDevice(signal?: AbortSignal): Promise<ApiResult<DeviceRegistration>>;
  pullChanges(cursor: string | null, signal?: AbortSignal): Promise<ApiResult<PullResponse>>;
  pushMutations(request: PushRequest, signal?: AbortSignal): Promise<ApiResult<PushResponse>>;
  /** The only request that a revoked session may make. */
  submitHeldMutations(request: PushRequest, signal?: AbortSignal): Promise<ApiResult<unknown>>;
}

/** The routes of one signed-in account. */
export interface AccountApi extends SyncApi {
  listSessions(): Promise<ApiResult<DeviceSession[]>>;
  revokeSession(sessionId: string): Promise<ApiResult<unknown>>;
  signOut(): Promise<ApiResult<unknown>>;
  getIdentities(): Promise<ApiResult<Identities>>;
  linkIdentity(request: LinkIdentityRequest): Promise<ApiResult<Identities>>;
  savePushToken(request: PushTokenRequest): Promise<ApiResult<unknown>>;
  deleteAccount(): Promise<ApiResult<unknown>>;
  askChat(
    thread: ChatThread,
    request: ChatRequest,
    signal?: AbortSignal,
  ): Promise<ApiResult<ChatResponse>>;
  uploadAttachment(
    id: string,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ): Promise<ApiResult<unknown>>;
  downloadAttachment(id: string, signal?: AbortSignal): Promise<ApiResult<ArrayBuffer>>;
}

export function createAccountApi(serverUrl: string, initialToken: string): AccountApi {
  let token = initialToken;
  const send = createRequestSender(serverUrl, () => token);
  const timeout = LONG_REQUEST_TIMEOUT_MS;
  return {
    liveUrl: `${serverUrl.replace(/^http/, "ws").replace(/\/$/, "")}/live`,
    getToken: () => token,
    setToken: (newToken) => void (token = newToken),
    registerDevice: (signal) => send({ method: "POST", url: "/devices", signal }),
    pullChanges: (since, signal) =>
      send({ url: "/sync", params: { since, limit: PULL_PAGE_SIZE }, signal }),
    pushMutations: (data, signal) => send({ method: "POST", url: "/sync", data, signal }),
    submitHeldMutations: (data, signal) =>
      send({ method: "POST", url: "/sync/held", data, signal }),
    listSessions: () => send({ url: "/sessions" }),
    revokeSession: (sessionId) => send({ method: "DELETE", url: `/sessions/${sessionId}` }),
    signOut: () => send({ method: "POST", url: "/auth/sign-out" }),
    getIdentities: () => send({ url: "/account/identities" }),
    linkIdentity: (data) => send({ method: "POST", url: "/account/identities", data }),
    savePushToken: (data) => send({ method: "PUT", url: "/push-token", data }),
    deleteAccount: () => send({ method: "DELETE", url: "/account" }),
    askChat: (thread, data, signal) =>
      send({ method: "POST", url: `/chat/${thread}`, data, signal, timeout: CHAT_TIMEOUT_MS }),
    uploadAttachment: (id, bytes, signal) =>
      send({
        method: "PUT",
        url: `/attachments/${id}`,
        // axios sends a view's whole buffer, which can be longer than the view.
        data: new Uint8Array(bytes).buffer,
        headers: { "Content-Type": "application/octet-stream" },
        signal,
        timeout,
      }),
    downloadAttachment: (id, signal) =>
      send({ url: `/attachments/${id}`, responseType: "arraybuffer", signal, timeout }),
  };
}
