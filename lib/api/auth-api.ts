import type {
  CodeRequest,
  CodeResponse,
  OpenShopRequest,
  SelectAccountRequest,
  Session,
  VerifyRequest,
  VerifyResponse,
} from "./generated";
import { type ApiResult, createRequestSender } from "./http-client";

/** The routes that need no token. */
export interface AuthApi {
  requestCode(request: CodeRequest): Promise<ApiResult<CodeResponse>>;
  verifyCode(request: VerifyRequest): Promise<ApiResult<VerifyResponse>>;
  selectAccount(request: SelectAccountRequest): Promise<ApiResult<Session>>;
  openShop(request: OpenShopRequest): Promise<ApiResult<Session>>;
}

export function createAuthApi(serverUrl: string): AuthApi {
  const send = createRequestSender(serverUrl);
  return {
    requestCode: (data) => send({ method: "POST", url: "/auth/code", data }),
    verifyCode: (data) => send({ method: "POST", url: "/auth/verify", data }),
    selectAccount: (data) => send({ method: "POST", url: "/auth/select", data }),
    openShop: (data) => send({ method: "POST", url: "/shops", data }),
  };
}
