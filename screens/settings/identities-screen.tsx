import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ServerQueryState } from "@/components/settings/server-query-state";
import { CodeForm } from "@/components/sign-in/code-form";
import { DestinationField } from "@/components/sign-in/destination-field";
import { RequestButton } from "@/components/sign-in/request-button";
import {
  useDestinationForm,
  useFormatDestination,
  type DestinationKind,
  type SentCode,
} from "@/components/sign-in/use-destination-form";
import { Button, ListGroup, ListRow, Screen, Sheet, showToast, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useServerQuery } from "@/hooks/use-server-query";
import type { ApiResult } from "@/lib/api/http-client";

const KINDS: readonly DestinationKind[] = ["phone", "email"];
const KIND_ICONS = { phone: "smartphone", email: "mail" } as const;

interface DestinationSheetProps {
  kind: DestinationKind;
  onSent: (sentCode: SentCode) => void;
  onClose: () => void;
}

function DestinationSheet({ kind, onSent, onClose }: DestinationSheetProps): ReactElement {
  const { t } = useTranslation(["settings", "accounts"]);
  const { form, request } = useDestinationForm(kind, onSent);
  return (
    <Sheet
      title={t(`accounts:signIn.${kind}`)}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <RequestButton
          label={t("accounts:signIn.sendCode")}
          request={request}
          onPress={form.submit}
        />
      }
    >
      <DestinationField
        {...{ form, request, kind }}
        label={t(kind === "phone" ? "identities.newPhone" : "identities.newEmail")}
        hint={t("identities.verifyHint")}
        autoFocus
      />
    </Sheet>
  );
}

/** The merchant's phone and e-mail address. Each change is verified by a code sent to the new one. */
export function IdentitiesScreen(): ReactElement {
  const { t } = useTranslation(["settings", "accounts", "common"]);
  const formatDestination = useFormatDestination();
  const { api } = useAccount();
  const query = useServerQuery("identities", (accountApi) => accountApi.getIdentities());
  const [editedKind, setEditedKind] = useState<DestinationKind>();
  const [sentCode, setSentCode] = useState<SentCode>();

  function closeEditor(): void {
    setEditedKind(undefined);
    setSentCode(undefined);
  }

  async function linkIdentity(destination: string, code: string): Promise<ApiResult<unknown>> {
    const result = await api.linkIdentity({ destination, code });
    if (!result.ok) return result;
    await query.refetch();
    showToast(t("identities.saved", { destination: formatDestination(destination) }));
    closeEditor();
    return result;
  }

  function renderRow(kind: DestinationKind, destination: string | null | undefined): ReactElement {
    const name = t(`accounts:signIn.${kind}`);
    const action = destination ? "change" : "add";
    return (
      <ListRow
        key={kind}
        icon={KIND_ICONS[kind]}
        title={name}
        subtitle={destination ? formatDestination(destination) : t("identities.notSet")}
        action={
          <Button
            variant="soft"
            size="sm"
            label={t(`identities.${action}`)}
            accessibilityLabel={t(`identities.${action}Label`, { name })}
            onPress={() => setEditedKind(kind)}
          />
        }
      />
    );
  }

  if (sentCode) {
    return (
      <CodeForm
        sentCode={sentCode}
        submitLabel={t("common:actions.confirm")}
        onSubmit={(code) => linkIdentity(sentCode.destination, code)}
        onBack={closeEditor}
      />
    );
  }
  return (
    <Screen title={t("identities.title")}>
      <ServerQueryState query={query}>
        {(identities) => (
          <>
            <Text tone="muted">{t("identities.message")}</Text>
            <ListGroup>{KINDS.map((kind) => renderRow(kind, identities[kind]))}</ListGroup>
          </>
        )}
      </ServerQueryState>
      {editedKind && (
        <DestinationSheet kind={editedKind} onSent={setSentCode} onClose={closeEditor} />
      )}
    </Screen>
  );
}
