import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionNotice, useCanReachServer } from "@/components/sync/connection-notice";
import { CardRow, Section } from "@/components/ui";
import type { Currency } from "@/lib/ledger";
import { useChatMessages } from "@/lib/queries/chat";

import { FindingsSection } from "./findings-section";
import { SuggestionList } from "./suggestion-list";
import { THREADS } from "./threads";

const SUGGESTION_COUNT = 2;

/** Treasury's findings and its accountant, whose conversation takes the whole screen once opened. */
export function AccountantSection({ currency }: { currency: Currency }): ReactElement {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const canReachServer = useCanReachServer();
  const hasMessages = Boolean(useChatMessages("accountant", 1).data?.length);
  const { icon, tone, suggestions } = THREADS.accountant;
  return (
    <>
      <FindingsSection currency={currency} />
      <Section title={t("accountant.title")}>
        <CardRow
          icon={icon}
          iconTone={tone}
          title={t(hasMessages ? "accountant.continue" : "accountant.ask")}
          subtitle={t("accountant.rowHint")}
          chevron
          onPress={() => navigation.navigate("Accountant")}
        />
        <ConnectionNotice message={t("offlineMessage")} />
        <SuggestionList
          suggestions={suggestions.slice(0, SUGGESTION_COUNT)}
          disabled={!canReachServer}
          onSelect={(suggestion) => navigation.navigate("Accountant", { suggestion })}
        />
      </Section>
    </>
  );
}
