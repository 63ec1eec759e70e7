import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import { useContext, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, mergeClasses } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { DocumentContent } from "@/lib/documents/content";
import { PROBLEM_DETAILS, type PrinterProblem, type Remedy } from "./printer-problem";
import { usePdfOutput } from "./use-pdf-output";

interface PrinterProblemDialogProps {
  problem: PrinterProblem;
  content: DocumentContent;
  onRetry?: () => void;
  onClose: () => void;
}

/** Says why nothing printed, with the ways to fix it, and always offers the PDF instead. */
export function PrinterProblemDialog({
  problem,
  content,
  onRetry,
  onClose,
}: PrinterProblemDialogProps): ReactElement {
  const { t } = useTranslation(["printing", "common"]);
  const navigation = useNavigation();
  const { links } = useServices();
  const outputPdf = usePdfOutput();
  const isInSetup =
    useContext(NavigationContainerRefContext)?.getCurrentRoute()?.name === "Printer";
  const { icon, remedies: allRemedies } = PROBLEM_DETAILS[problem];
  const remedies = allRemedies.filter((remedy) => !isInSetup || remedy !== "changePrinter");

  function applyRemedy(remedy: Remedy): unknown {
    if (remedy === "retry" || remedy === "printAgain") return onRetry?.();
    if (remedy === "openSettings") return links.openAppSettings?.();
    onClose();
    return navigation.navigate("Printer");
  }

  return (
    <ConfirmDialog
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      icon={icon}
      tone={problem === "no_printer" ? "primary" : "warning"}
      confirmLabel={t("actions.shareAsPdf")}
      onConfirm={() => outputPdf("share", content).then(onClose)}
      onCancel={onClose}
    >
      {remedies.map((remedy, index) => (
        <Button
          key={remedy}
          label={t(remedy === "retry" ? "common:actions.retry" : `actions.${remedy}`)}
          variant="soft"
          className={mergeClasses(index === 0 && "mt-2", index === remedies.length - 1 && "-mb-2")}
          onPress={() => applyRemedy(remedy)}
        />
      ))}
    </ConfirmDialog>
  );
}
