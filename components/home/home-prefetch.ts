import { usePrefetchedHomeSummary } from "@/lib/queries/home";

import { useHomeCurrency } from "./use-home-currency";

/** Goes above the navigator, so that the database reads Home's figures while the navigator mounts. */
export function HomePrefetch(): null {
  const [currency] = useHomeCurrency();
  usePrefetchedHomeSummary({ currency });
  return null;
}
