import { useNavigation } from "@react-navigation/native";

import type { RecordType } from "@/lib/api/generated";

interface RecordReference {
  recordType: RecordType;
  recordId?: string;
}

/** Returns a function that gives a row its press handler, or none if the record has no screen. */
export function useRecordOpener(): (record: RecordReference) => (() => void) | undefined {
  const navigation = useNavigation();
  return ({ recordType, recordId }) => {
    if (recordId === undefined) return undefined;
    switch (recordType) {
      case "invoice":
        return () => navigation.navigate("Invoice", { invoiceId: recordId });
      case "receipt":
        return () => navigation.navigate("Receipt", { receiptId: recordId });
      case "debt":
        return () => navigation.navigate("Debt", { debtId: recordId });
      case "trust_receipt":
        return () => navigation.navigate("TrustReceipt", { trustReceiptId: recordId });
      case "rejected_payment":
        return () => navigation.navigate("Sync");
      default:
        return undefined;
    }
  };
}
