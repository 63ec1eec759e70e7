import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { RequestButton } from "@/components/sign-in/request-button";
import { StepHeading } from "@/components/sign-in/step-heading";
import { useAuthApi, useFormatDestination } from "@/components/sign-in/use-destination-form";
import { useSessionRequest } from "@/components/sign-in/use-session-request";
import {
  Banner,
  CurrencyField,
  Screen,
  TextField,
  useDiscardGuard,
  useZodForm,
} from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import { CURRENCIES, type Currency } from "@/lib/ledger";
import type { SignInScreenProps } from "@/navigation/sign-in-route";

export function ShopSetupScreen({ route }: SignInScreenProps<"ShopSetup">): ReactElement {
  const { t } = useTranslation("accounts");
  const formatDestination = useFormatDestination();
  const { deviceName, random } = useServices();
  const authApi = useAuthApi();
  const { request, signIn, limitSheet } = useSessionRequest();
  const { destination, selectionToken, accounts } = route.params;
  // Every attempt sends the same id, so a retry after a lost response opens no second shop.
  const [id] = useState(() => random.createId());

  const form = useZodForm({
    defaultValues: { name: "", ownerName: "", defaultCurrency: "JOD" as Currency },
    schema: (rules) =>
      z.object({ name: rules.text, ownerName: rules.text, defaultCurrency: z.enum(CURRENCIES) }),
    onSubmit: (shop) => signIn(() => authApi.openShop({ ...shop, id, selectionToken, deviceName })),
  });
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      footer={
        <>
          {request.errorMessage && <Banner tone="danger" message={request.errorMessage} />}
          <RequestButton label={t("shop.submit")} request={request} onPress={form.submit} />
        </>
      }
    >
      <StepHeading title={t("shop.title")} message={t("shop.message")} />
      <TextField form={form} name="name" label={t("shop.name")} autoCapitalize="words" autoFocus />
      <TextField
        form={form}
        name="ownerName"
        label={t("shop.ownerName")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <CurrencyField
        form={form}
        name="defaultCurrency"
        label={t("shop.currency")}
        hint={t("shop.currencyHint")}
      />
      {accounts.length === 0 && (
        <Banner
          tone="neutral"
          message={t("shop.notOwner", { destination: formatDestination(destination) })}
        />
      )}
      {limitSheet}
    </Screen>
  );
}
