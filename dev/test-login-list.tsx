import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAuthApi } from "@/components/sign-in/use-destination-form";
import { useSessionRequest } from "@/components/sign-in/use-session-request";
import { Avatar, Banner, ListGroup, ListRow, Section } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import type { Session } from "@/lib/api/generated";
import { createFailure, createSuccess } from "@/lib/ledger";
import type { ApiResult } from "@/lib/api/http-client";

import { TEST_LOGINS, type TestLogin } from "./demo/test-logins";
import { verifyWithDevCode } from "./dev-sign-in";

const TITLES = { en: "Test logins", ar: "حسابات تجريبية" };

/** One tap signs in to an account of the demo seed. */
export function TestLoginList(): ReactElement {
  const { t } = useTranslation("accounts");
  const { joinParts, language } = useFormat();
  const { serverUrl, deviceName } = useServices();
  const authApi = useAuthApi();
  const { request, signIn, limitSheet } = useSessionRequest();

  async function createSession({ phone, role }: TestLogin): Promise<ApiResult<Session>> {
    const result = await verifyWithDevCode(serverUrl, phone, deviceName);
    if (!result.ok) return result;
    const { token, accounts, selectionToken } = result.value;
    const account = accounts.find((candidate) => candidate.role === role);
    if (!account) return createFailure({ code: "not_found" });
    if (token) return createSuccess({ token, role, account });
    return authApi.selectAccount({ selectionToken, accountId: account.id, deviceName });
  }

  return (
    <Section title={TITLES[language]}>
      {request.errorMessage && <Banner tone="danger" message={request.errorMessage} />}
      <ListGroup>
        {Object.values(TEST_LOGINS).map((login) => (
          <ListRow
            key={login.phone}
            leading={<Avatar name={login.name} />}
            title={login.name}
            subtitle={joinParts(t(`roles.${login.role}`), login.shopName)}
            chevron
            onPress={() => void signIn(() => createSession(login))}
          />
        ))}
      </ListGroup>
      {limitSheet}
    </Section>
  );
}
