import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";

import { AppMark } from "@/components/app-mark";
import { DestinationField } from "@/components/sign-in/destination-field";
import { RequestButton } from "@/components/sign-in/request-button";
import { StepHeading } from "@/components/sign-in/step-heading";
import {
  useDestinationForm,
  type DestinationKind,
} from "@/components/sign-in/use-destination-form";
import { Button, Chip, Screen, Text } from "@/components/ui";
import { useAccounts } from "@/hooks/use-accounts";
import { useFormat } from "@/hooks/use-format";
import type { SignInScreenProps } from "@/navigation/sign-in-route";
import { selectActiveRuntime } from "@/store/accounts";
import { changeLanguage, LANGUAGE_NAMES } from "@/store/language";

/** Returns the function that goes back to the active account, if there is one. */
function useCancelSignIn(): (() => void) | undefined {
  const hasAccount = useAccounts((state) => state.activeAccountId !== null);
  const setSignInPurpose = useAccounts((state) => state.setSignInPurpose);
  useFocusEffect(
    useCallback(() => {
      if (!hasAccount || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSignInPurpose(null);
        return true;
      });
      return () => subscription.remove();
    }, [hasAccount, setSignInPurpose]),
  );
  return hasAccount ? () => setSignInPurpose(null) : undefined;
}

export function DestinationScreen({
  navigation,
  accessory,
}: SignInScreenProps<"Destination"> & { accessory?: ReactNode }): ReactElement {
  const { t } = useTranslation("accounts");
  const otherLanguage = useFormat().language === "ar" ? "en" : "ar";
  const shopName = useAccounts((state) => selectActiveRuntime(state)?.account.shopName);
  const purpose = useAccounts(
    (state) => (state.activeAccountId ? state.signInPurpose : null) ?? "first",
  );
  const cancelSignIn = useCancelSignIn();
  const [kind, setKind] = useState<DestinationKind>("phone");
  const { form, request } = useDestinationForm(kind, (sentCode) =>
    navigation.navigate("Code", sentCode),
  );

  function toggleKind(): void {
    setKind(kind === "phone" ? "email" : "phone");
    form.reset();
    request.clearError();
  }

  return (
    <Screen
      leading={cancelSignIn ? "close" : "none"}
      onBack={cancelSignIn}
      actions={
        <Chip
          icon="language"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => void changeLanguage(otherLanguage)}
        />
      }
      footer={
        <RequestButton label={t("signIn.sendCode")} request={request} onPress={form.submit} />
      }
    >
      <AppMark size={64} />
      <StepHeading
        title={t(`signIn.${purpose}.title`)}
        message={t(`signIn.${purpose}.message`, { shopName: shopName ?? "" })}
      />
      <DestinationField
        {...{ form, request, kind }}
        label={t(`signIn.${kind}`)}
        hint={kind === "phone" ? t("signIn.phoneHint") : undefined}
      />
      <Button
        variant="link"
        label={t(kind === "phone" ? "signIn.useEmail" : "signIn.usePhone")}
        onPress={toggleKind}
        className="-ms-1 self-start"
      />
      {accessory}
      <View className="grow justify-end">
        <Text variant="caption" tone="muted" align="center">
          {t("signIn.disclaimer")}
        </Text>
      </View>
    </Screen>
  );
}
