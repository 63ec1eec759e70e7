import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Field, Input, Sheet, showToast, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAccountNames } from "@/hooks/use-account-names";
import { useAccounts } from "@/hooks/use-accounts";
import { useApiRequest } from "@/hooks/use-api-request";
import type { ApiResult } from "@/lib/api/http-client";
import { getUnsyncedCounts } from "@/lib/db/outbox/outbox-items";
import { createSuccess, normalizeSearchText } from "@/lib/ledger";
import { useUnsyncedCounts } from "@/lib/queries/sync";

/** The last question before `DELETE /account`. A merchant types a word, since the whole shop goes. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["privacy", "accounts"]);
  const { account, api, engine, ledger } = useAccount();
  const { shopName } = useAccountNames();
  const signOut = useAccounts((state) => state.signOut);
  const request = useApiRequest();
  const [typedWord, setTypedWord] = useState("");
  const [problem, setProblem] = useState<{ unsyncedPaymentCount: number } | "wrong_word">();
  const isMerchant = account.role === "merchant";
  const counts = useUnsyncedCounts().data;
  // An unsynced payment blocks the deletion instead.
  const hasUnsentWork =
    account.role === "rep" &&
    counts !== undefined &&
    counts.waitingCount - counts.paymentCount + counts.uploadCount > 0;
  const word = t("deletion.word");
  const wordLabel = t("deletion.typeWord", { word });

  async function deleteAccount(): Promise<ApiResult<unknown>> {
    // The shop keeps a representative's collections, and the outbox may hold the only record of one.
    if (account.role === "rep") {
      await engine.syncNow();
      const { paymentCount } = await getUnsyncedCounts(ledger);
      if (paymentCount > 0)
        return createSuccess(setProblem({ unsyncedPaymentCount: paymentCount }));
    }
    const result = await api.deleteAccount();
    // An earlier attempt may have succeeded without its answer arriving.
    if (!result.ok && result.error.code !== "account_deleted") return result;
    await signOut(account.id);
    return createSuccess(showToast(t("deletion.done")));
  }

  async function confirmDeletion(): Promise<void> {
    if (isMerchant && normalizeSearchText(typedWord) !== normalizeSearchText(word))
      return setProblem("wrong_word");
    setProblem(undefined);
    await request.send(deleteAccount);
  }

  const errorMessage =
    typeof problem === "object"
      ? t("deletion.unsynced", { count: problem.unsyncedPaymentCount })
      : request.errorMessage;
  return (
    <Sheet
      title={isMerchant ? t("deletion.confirmShop", { shopName }) : t("deletion.confirmAccount")}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
          <Button
            variant="danger"
            size="lg"
            label={t("deletion.confirm")}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text tone="muted">{t("deletion.final")}</Text>
      {hasUnsentWork && <Banner tone="warning" message={t("deletion.unsentWork")} />}
      {isMerchant && (
        <Field
          label={wordLabel}
          error={problem === "wrong_word" ? t("deletion.wrongWord", { word }) : undefined}
        >
          <Input
            aria-label={wordLabel}
            autoCapitalize="characters"
            autoCorrect={false}
            invalid={problem === "wrong_word"}
            value={typedWord}
            onChangeText={setTypedWord}
          />
        </Field>
      )}
    </Sheet>
  );
}
