import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { StepHeading } from "@/components/sign-in/step-heading";
import { useAuthApi, useFormatDestination } from "@/components/sign-in/use-destination-form";
import { useSessionRequest } from "@/components/sign-in/use-session-request";
import { Avatar, Badge, Banner, CardRow, Screen } from "@/components/ui";
import { useAccounts } from "@/hooks/use-accounts";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import type { SignInScreenProps } from "@/navigation/sign-in-route";

export function AccountChoiceScreen({
  navigation,
  route,
}: SignInScreenProps<"AccountChoice">): ReactElement {
  const { t } = useTranslation(["accounts", "common"]);
  const { joinParts } = useFormat();
  const formatDestination = useFormatDestination();
  const { deviceName } = useServices();
  const authApi = useAuthApi();
  const runtimes = useAccounts((state) => state.runtimes);
  const { request, signIn, limitSheet } = useSessionRequest();
  const { destination, selectionToken, accounts } = route.params;

  function selectAccount(accountId: string): void {
    void signIn(() => authApi.selectAccount({ selectionToken, accountId, deviceName }), accountId);
  }

  return (
    <Screen>
      <StepHeading
        title={t("choice.title")}
        message={t(accounts.length > 1 ? "choice.message" : "choice.singleMessage", {
          destination: formatDestination(destination),
        })}
      />
      {request.errorMessage && <Banner tone="danger" message={request.errorMessage} />}
      {accounts.map(({ id, shopName, displayName, role }) => (
        <CardRow
          key={id}
          leading={<Avatar name={shopName} />}
          title={shopName}
          subtitle={joinParts(t(`roles.${role}`), displayName)}
          value={
            runtimes.some(({ account }) => account.id === id) && (
              <Badge tone="success" icon="check" label={t("choice.signedIn")} />
            )
          }
          chevron
          onPress={() => selectAccount(id)}
        />
      ))}
      <CardRow
        icon="add-business"
        title={t("choice.openShop")}
        subtitle={t("choice.openShopHint")}
        chevron
        onPress={() => navigation.navigate("ShopSetup", route.params)}
      />
      {request.isPending && <ActivityIndicator aria-label={t("common:states.loading")} />}
      {limitSheet}
    </Screen>
  );
}
