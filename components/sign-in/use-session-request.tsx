import { useState, type ReactNode } from "react";

import { AccountLimitSheet } from "@/components/accounts/account-limit-sheet";
import { useAccounts } from "@/hooks/use-accounts";
import { useApiRequest, type ApiRequest } from "@/hooks/use-api-request";
import type { Session } from "@/lib/api/generated";
import type { ApiResult } from "@/lib/api/http-client";
import { hasRoomForAccount } from "@/store/accounts";

interface SessionRequest {
  request: ApiRequest;
  /** Signs in with the session that `createSession` returns, or first asks to make room for it. */
  signIn(createSession: () => Promise<ApiResult<Session>>, accountId?: string): Promise<void>;
  /** The screen renders this. */
  limitSheet: ReactNode;
}

export function useSessionRequest(): SessionRequest {
  const runtimes = useAccounts((state) => state.runtimes);
  const addSession = useAccounts((state) => state.addSession);
  const request = useApiRequest();
  const [isLimitShown, setIsLimitShown] = useState(false);
  const closeLimitSheet = (): void => setIsLimitShown(false);
  return {
    request,
    async signIn(createSession, accountId) {
      if (!hasRoomForAccount(runtimes, accountId)) return setIsLimitShown(true);
      await request.send(async () => {
        const result = await createSession();
        if (result.ok) await addSession(result.value);
        return result;
      });
    },
    limitSheet: isLimitShown && (
      <AccountLimitSheet onSignedOut={closeLimitSheet} onClose={closeLimitSheet} />
    ),
  };
}
