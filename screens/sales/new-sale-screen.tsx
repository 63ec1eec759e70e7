import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BuyerField } from "@/components/sales/buyer-field";
import { CapitalAlertDialog } from "@/components/sales/capital-alert-dialog";
import { SaleDefaultsLoader } from "@/components/sales/sale-defaults-loader";
import { SaleFields } from "@/components/sales/sale-fields";
import { SaleReview } from "@/components/sales/sale-review";
import type { SaleValues, ValidSale } from "@/components/sales/sale-schema";
import { usePlanMode } from "@/components/sales/use-plan-mode";
import { useSaleForm } from "@/components/sales/use-sale-form";
import { CapitalEntrySheet } from "@/components/treasury/capital-entry-sheet";
import {
  Button,
  FormError,
  Screen,
  showToast,
  useDiscardGuard,
  useUnloadGuard,
} from "@/components/ui";
import { getCapitalAlerts } from "@/lib/db/capital";
import { validateBuyer, validateSaleCost } from "@/lib/db/invoices";
import { createFailure, type CapitalAlert, type LedgerResult } from "@/lib/ledger";
import { useLedger } from "@/lib/queries";
import { useCustomer } from "@/lib/queries/customers";
import { useCreateInvoice } from "@/lib/queries/invoices";
import type { ScreenProps } from "@/navigation/route";

type SubmitResult = Promise<LedgerResult<unknown> | undefined>;

export function NewSaleScreen({ route, navigation }: ScreenProps<"NewSale">): ReactElement {
  const { t } = useTranslation("sales");
  return (
    <SaleDefaultsLoader title={t("title")} params={route.params}>
      {(defaultValues) => <NewSale defaultValues={defaultValues} navigation={navigation} />}
    </SaleDefaultsLoader>
  );
}

interface NewSaleProps extends Pick<ScreenProps<"NewSale">, "navigation"> {
  defaultValues: SaleValues;
}

function NewSale({ defaultValues, navigation }: NewSaleProps): ReactElement {
  const { t } = useTranslation("sales");
  const ledger = useLedger();
  const createInvoice = useCreateInvoice();
  const [, rememberMode] = usePlanMode();
  /** Present in step 2. */
  const [review, setReview] = useState<ValidSale>();
  const [alerts, setAlerts] = useState<CapitalAlert[]>([]);
  const [isCapitalOpen, setIsCapitalOpen] = useState(false);
  const isAlertConfirmed = useRef(false);
  const isSaved = useRef(false);

  async function openReview(validSale: ValidSale): SubmitResult {
    const { sale } = validSale;
    const error = (await validateBuyer(ledger, sale)) ?? (await validateSaleCost(ledger, sale));
    if (error) return createFailure(error);
    setReview(validSale);
    return undefined;
  }

  async function saveUnlessAlerted({ sale, schedule }: ValidSale): SubmitResult {
    const needsCheck = !isAlertConfirmed.current && !sale.isExistingContract;
    const newAlerts = needsCheck ? await getCapitalAlerts(ledger, { ...sale, ...schedule }) : [];
    setAlerts(newAlerts);
    if (newAlerts.length > 0) return undefined;

    const result = await createInvoice(sale);
    if (!result.ok) {
      setReview(undefined);
      return result;
    }
    isSaved.current = true;
    rememberMode(sale.monthlyAmount ? "monthly" : "months");
    const invoiceId = result.value.id;
    showToast(t("saved", { number: result.value.number }));
    navigation.replace("Invoice", { invoiceId });
    if (sale.downPayment.gt(0) && !sale.isExistingContract) {
      navigation.navigate("DownPayment", { invoiceId });
    }
    return result;
  }

  const form = useSaleForm(defaultValues, (validSale) =>
    review ? saveUnlessAlerted(validSale) : openReview(validSale),
  );
  const [customerId, isExistingContract] = useWatch({
    control: form.control,
    name: ["customerId", "isExistingContract"],
  });
  const customer = useCustomer(customerId || undefined).data ?? undefined;
  const isRefused = customer?.isBlocked === true && !isExistingContract;

  useDiscardGuard(form.isDirty && !review);
  useUnloadGuard(review !== undefined);
  usePreventRemove(review !== undefined, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else setReview(undefined);
  });

  async function confirmAlert(): Promise<void> {
    isAlertConfirmed.current = true;
    await form.submit();
    isAlertConfirmed.current = false;
  }

  const step = review ? "schedule" : "terms";
  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      title={t("title")}
      subtitle={t(`step.${step}`)}
      leading={review ? "back" : "close"}
      onBack={review && (() => setReview(undefined))}
      footer={
        <>
          <FormError form={form} />
          <Button
            size="lg"
            label={t(`submit.${step}`)}
            disabled={isRefused && !review}
            onPress={form.submit}
          />
        </>
      }
    >
      {review ? (
        <SaleReview {...review} customerName={customer?.name ?? ""} />
      ) : (
        <>
          <BuyerField form={form} customer={customer} isRefused={isRefused} />
          <SaleFields form={form} />
        </>
      )}
      {review && alerts.length > 0 && (
        <CapitalAlertDialog
          alerts={alerts}
          currency={review.sale.currency}
          onConfirm={confirmAlert}
          onCancel={() => setAlerts([])}
          onSetCapital={() => {
            setAlerts([]);
            setIsCapitalOpen(true);
          }}
        />
      )}
      {review && isCapitalOpen && (
        <CapitalEntrySheet
          currency={review.sale.currency}
          onClose={() => setIsCapitalOpen(false)}
        />
      )}
    </Screen>
  );
}
