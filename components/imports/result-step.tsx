import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components/ui";

import { ImportSummary } from "./import-summary";
import type { StepProps } from "./use-import-flow";

export function ResultStep({ flow, step }: StepProps<"result">): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const navigation = useNavigation();
  return (
    <Screen
      title={t("title")}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("common:actions.done")}
            onPress={() => flow.showStep({ name: "start" })}
          />
          <Button
            size="lg"
            label={t("result.viewCustomers")}
            onPress={() => navigation.navigate("Customers")}
          />
        </>
      }
    >
      <EmptyState
        compact
        icon="check"
        tone="success"
        title={t("result.title")}
        message={t("common:savedOnDevice")}
      />
      <ImportSummary {...step.outcome} />
    </Screen>
  );
}
