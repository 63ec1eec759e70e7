import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerFormSheet } from "@/components/customers/customer-form-sheet";
import { CollectPayment } from "@/components/payments/collect-payment";
import { ActionGrid, type Action } from "@/components/ui";

const QUICK_ACTION_COUNT = 4;

/** `sectionActions` follow New sale and Payment; Add customer fills a place that they leave. */
export function QuickActions({ sectionActions }: { sectionActions: Action[] }): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"payment" | "customer" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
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
      onPress: () => setOpenSheet("payment"),
    },
    ...sectionActions,
    { label: t("newCustomer"), icon: "person-add", onPress: () => setOpenSheet("customer") },
  ];
  return (
    <>
      <ActionGrid actions={actions.slice(0, QUICK_ACTION_COUNT)} />
      {openSheet === "payment" && <CollectPayment onClose={closeSheet} />}
      {openSheet === "customer" && (
        <CustomerFormSheet
          onSaved={(customerId) => navigation.navigate("Customer", { customerId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
