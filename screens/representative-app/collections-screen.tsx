import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectPayment } from "@/components/payments/collect-payment";
import { CollectionHistory } from "@/components/representatives/collection-history";
import { Button, Screen } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useLedger } from "@/lib/queries";

export function CollectionsScreen(): ReactElement {
  const { t } = useTranslation("representatives");
  const { shopName } = useAccountNames();
  const repId = useLedger().account.repId ?? "";
  const [isCollecting, setIsCollecting] = useState(false);
  return (
    <Screen
      leading="none"
      title={t("history.collections.label")}
      subtitle={shopName}
      scroll={false}
      footer={
        <Button
          size="lg"
          icon="payments"
          label={t("newCollection")}
          onPress={() => setIsCollecting(true)}
        />
      }
    >
      <CollectionHistory repId={repId} />
      {isCollecting && <CollectPayment onClose={() => setIsCollecting(false)} />}
    </Screen>
  );
}
