import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectPayment } from "@/components/payments/collect-payment";
import { ActionGrid, type Action } from "@/components/ui";
import { useSectionActions } from "@/navigation/use-section-actions";

export const QuickActions = memo(function QuickActions(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const sectionActions = useSectionActions().filter((section) => section.isQuickAction);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const actions: Action[] = [
    {
      label: t("newSale"),
      icon: "add-shopping-cart",
      onPress: () => navigation.navigate("NewSale"),
    },
    {
      label: t("payment"),
      icon: "payments",
      tone: "success",
      onPress: () => setIsPaymentOpen(true),
    },
    ...sectionActions,
  ];
  return (
    <>
      <ActionGrid actions={actions} />
      {isPaymentOpen && <CollectPayment onClose={() => setIsPaymentOpen(false)} />}
    </>
  );
});
