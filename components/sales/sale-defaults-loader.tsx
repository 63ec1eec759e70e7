import type { ReactNode } from "react";

import { QueryState, Screen } from "@/components/ui";
import { useToday } from "@/lib/queries";
import { useShop } from "@/lib/queries/shop";

import { readSaleParams, type SaleParams } from "./sale-params";
import type { SaleValues } from "./sale-schema";
import { usePlanMode } from "./use-plan-mode";

interface SaleDefaultsLoaderProps {
  title: string;
  params?: SaleParams;
  children: (defaultValues: SaleValues) => ReactNode;
}

/** A form takes its defaults once, so it waits for the shop's default currency. */
export function SaleDefaultsLoader(props: SaleDefaultsLoaderProps): ReactNode {
  const { title, params = {}, children } = props;
  const today = useToday();
  const [mode] = usePlanMode();
  const query = useShop();
  if (query.data) {
    return children(readSaleParams(params, { currency: query.data.defaultCurrency, mode, today }));
  }
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
