import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "@/components/sign-in/code-form";
import { useAuthApi } from "@/components/sign-in/use-destination-form";
import { useAccounts } from "@/hooks/use-accounts";
import { useServices } from "@/hooks/use-services";
import { createAccountApi } from "@/lib/api/account-api";
import type { ApiResult } from "@/lib/api/http-client";
import type { SignInScreenProps } from "@/navigation/sign-in-route";
import { hasRoomForAccount } from "@/store/accounts";

export function CodeScreen({ navigation, route }: SignInScreenProps<"Code">): ReactElement {
  const { t } = useTranslation("accounts");
  const { deviceName, serverUrl } = useServices();
  const authApi = useAuthApi();
  const { runtimes, signInPurpose, addSession } = useAccounts((state) => state);
  const { destination } = route.params;

  async function verifyCode(code: string): Promise<ApiResult<unknown>> {
    const result = await authApi.verifyCode({ destination, code, deviceName });
    if (!result.ok) return result;
    const { token, accounts, selectionToken } = result.value;
    const [account] = accounts;
    if (token && account) {
      // Someone who adds an account with a phone that is signed in means to open a shop with it.
      const isRepeat =
        signInPurpose === "add" && runtimes.some((runtime) => runtime.account.id === account.id);
      if (!isRepeat && hasRoomForAccount(runtimes, account.id)) {
        await addSession({ account, token });
        return result;
      }
      void createAccountApi(serverUrl, token).signOut();
    }
    navigation.replace(account ? "AccountChoice" : "ShopSetup", {
      destination,
      selectionToken,
      accounts,
    });
    return result;
  }

  return <CodeForm sentCode={route.params} submitLabel={t("code.submit")} onSubmit={verifyCode} />;
}
