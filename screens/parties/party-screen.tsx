import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContactActions } from "@/components/collections/use-contact-actions";
import { DocumentRow } from "@/components/documents";
import { EntryListScreen } from "@/components/entries/entry-list-screen";
import { EntrySheet, type FormKind } from "@/components/entries/entry-sheet";
import { MissingRecordScreen } from "@/components/entries/missing-record-screen";
import { Paragraph } from "@/components/paragraph";
import { PartyFormSheet } from "@/components/parties/party-form-sheet";
import { hasSupplierCredit } from "@/components/parties/party-row";
import {
  ActionMenuButton,
  Button,
  Card,
  Columns,
  HeroCard,
  IconButton,
  MoneyTotals,
  SectionHeader,
  useConfirm,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useIsNarrowLayout } from "@/hooks/use-theme";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { PartySummary } from "@/lib/db/parties";
import { listBookKinds, listTotals, serializeDecimal } from "@/lib/ledger";
import { useDeleteParty, useParty } from "@/lib/queries/parties";
import { useDefaultCurrency } from "@/lib/queries/shop";
import type { ScreenProps } from "@/navigation/route";

const FORM_KINDS = {
  supplier: { increase: "supplier_purchase", decrease: "supplier_payment" },
  shareholder: { increase: "shareholder_contribution", decrease: "shareholder_withdrawal" },
} as const;

export function PartyScreen({ route, navigation }: ScreenProps<"Party">): ReactElement {
  const query = useParty(route.params.partyId);
  if (!query.data) return <MissingRecordScreen query={query} />;
  return <PartyAccount party={query.data} onDeleted={() => navigation.goBack()} />;
}

interface PartyAccountProps {
  party: PartySummary;
  onDeleted: () => void;
}

function PartyAccount({ party, onDeleted }: PartyAccountProps): ReactElement {
  const { id, kind, name, phone, notes, balances, lastEntryDate } = party;
  const { t } = useTranslation(["parties", "entries", "common"]);
  const { formatPhone, joinParts } = useFormat();
  const { callPhone } = useContactActions();
  const isNarrowLayout = useIsNarrowLayout();
  const confirm = useConfirm();
  const showFeedback = useWriteFeedback();
  const deleteParty = useDeleteParty();
  const defaultCurrency = useDefaultCurrency();
  const [openSheet, setOpenSheet] = useState<FormKind | "edit" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { increase, decrease } = FORM_KINDS[kind];
  const [onlyBalance, otherBalance] = listTotals(balances);
  const currency = onlyBalance && !otherBalance ? onlyBalance.currency : defaultCurrency;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "delete-outline",
      title: t("deleteTitle", { name }),
      confirmLabel: t("common:actions.delete"),
    });
    if (isConfirmed && (await showFeedback(deleteParty(id), t("entries:void.badge")))) {
      onDeleted();
    }
  }

  return (
    <EntryListScreen
      showsBalance
      title={name}
      subtitle={joinParts(t(`${kind}.name`), phone && formatPhone(phone))}
      scope={{ kinds: listBookKinds(kind), partyId: id }}
      actions={
        <>
          {phone !== undefined && (
            <IconButton
              icon="call"
              label={t("common:actions.call")}
              onPress={() => callPhone(phone)}
            />
          )}
          <ActionMenuButton
            title={name}
            actions={[
              { label: t(`${kind}.edit`), icon: "edit", onPress: () => setOpenSheet("edit") },
              !lastEntryDate && {
                label: t("common:actions.delete"),
                icon: "delete-outline",
                tone: "danger",
                onPress: () => void confirmDeletion(),
              },
            ]}
          />
        </>
      }
      header={
        <>
          <HeroCard
            tone={kind === "supplier" ? "primary" : "accent"}
            label={t(`entries:balance.${kind}`)}
            caption={
              kind === "shareholder"
                ? t("shareOf", { percent: `${serializeDecimal(party.sharePercent)}%` })
                : hasSupplierCredit(party)
                  ? t("creditHint")
                  : undefined
            }
          >
            <MoneyTotals
              size={otherBalance ? "xl" : "hero"}
              tone="inverse"
              totals={balances}
              emptyCurrency={defaultCurrency}
            />
          </HeroCard>
          {notes !== undefined && (
            <Card>
              <Paragraph selectable>{notes}</Paragraph>
            </Card>
          )}
          {lastEntryDate && (
            <DocumentRow title={t("statement")} source={{ type: "partyStatement", id }} />
          )}
          <SectionHeader title={t("entries:history")} />
        </>
      }
      empty={{
        compact: true,
        icon: "receipt-long",
        title: t("noEntries"),
        message: t(`${kind}.noEntriesMessage`),
      }}
      footer={
        <Columns>
          {[increase, decrease].map((entryKind) => (
            <Button
              key={entryKind}
              size="lg"
              variant={entryKind === increase ? "primary" : "soft"}
              icon={isNarrowLayout ? undefined : entryKind === increase ? "add" : "payments"}
              label={t(`entries:kinds.${entryKind}.name`)}
              accessibilityLabel={t(`entries:kinds.${entryKind}.action`)}
              className="grow px-2"
              onPress={() => setOpenSheet(entryKind)}
            />
          ))}
        </Columns>
      }
    >
      {openSheet === "edit" && <PartyFormSheet {...{ kind, party }} onClose={closeSheet} />}
      {openSheet !== null && openSheet !== "edit" && (
        <EntrySheet
          kind={openSheet}
          partyId={id}
          currency={currency}
          subtitle={name}
          onClose={closeSheet}
        />
      )}
    </EntryListScreen>
  );
}
