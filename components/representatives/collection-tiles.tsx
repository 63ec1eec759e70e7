import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Columns, StatTile } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import type { RepCollections } from "@/lib/db/reports";
import { CURRENCIES } from "@/lib/ledger";

interface CollectionTilesProps {
  collections: RepCollections;
  onPress?: () => void;
}

/** What a representative collected in the chosen period, and the cash that they hold now. */
export function CollectionTiles({ collections, onPress }: CollectionTilesProps): ReactElement {
  const { t } = useTranslation("representatives");
  const isMerchantView = usePermission("viewRepresentatives");
  return (
    <Columns>
      <StatTile
        testID="collected-tile"
        label={t("collected")}
        icon="payments"
        tone="success"
        count={collections.paymentCount}
        totals={collections.collected}
        currencies={CURRENCIES}
        onPress={onPress}
      />
      <StatTile
        testID="cash-tile"
        label={t(isMerchantView ? "cashHeld" : "cashWithMe")}
        icon="account-balance-wallet"
        tone="primary"
        totals={collections.cashOnHand}
        currencies={CURRENCIES}
        onPress={onPress}
      />
    </Columns>
  );
}
