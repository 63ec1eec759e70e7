import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ToCollectSection } from "@/components/collections/to-collect-section";
import { ActionGrid, Deferred, EmptyState, ListGroup, QueryState, Section } from "@/components/ui";
import type { HomeSummary } from "@/lib/db/home";
import type { Currency } from "@/lib/ledger";
import { useHomeSummary } from "@/lib/queries/home";
import { Preloader } from "@/navigation/preloader";
import { useSectionActions } from "@/navigation/use-section-actions";

import { HomeStats } from "./home-stats";
import { QuickActions } from "./quick-actions";

const SectionGrid = memo(function SectionGrid(): ReactElement {
  const { t } = useTranslation("home");
  const actions = useSectionActions().filter((section) => !section.isQuickAction);
  return (
    <Section title={t("sections")}>
      <ActionGrid maxColumnCount={3} actions={actions} />
    </Section>
  );
});

interface HomeFiguresProps {
  summary: HomeSummary;
  currency?: Currency;
}

const HomeFigures = memo(function HomeFigures({
  summary,
  currency,
}: HomeFiguresProps): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <>
      <HomeStats summary={summary} currency={currency} />
      <QuickActions />
      {summary.hasInvoices || summary.toCollect.count > 0 ? (
        <ToCollectSection toCollect={summary.toCollect} currency={currency} />
      ) : (
        <ListGroup>
          <EmptyState
            compact
            icon="storefront"
            title={t("firstSale.title")}
            message={t("firstSale.message")}
            action={{
              label: t("firstSale.action"),
              onPress: () => navigation.navigate("NewSale"),
            }}
          />
        </ListGroup>
      )}
      <Deferred>
        <SectionGrid />
        <Preloader />
      </Deferred>
    </>
  );
});

export function HomeContent({ currency }: { currency?: Currency }): ReactElement {
  const query = useHomeSummary({ currency });
  // A sync can change the figures at any moment, so their later renders yield to input.
  const deferredSummary = useDeferredValue(query.data);
  return (
    <QueryState query={query}>
      {(summary) => <HomeFigures summary={deferredSummary ?? summary} currency={currency} />}
    </QueryState>
  );
}
