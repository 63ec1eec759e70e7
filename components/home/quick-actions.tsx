import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectPayment } from "@/components/payments/collect-payment";
import { ActionGrid, type Action } from "@/components/ui";

/** `sectionActions` follow New sale and Payment. */
export function QuickActions({ sectionActions }: { sectionActions: Action[] }): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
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
}
