import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

/** Removes the results that no component reads, as the query client does after `gcTime`. */
export function removeInactiveQueries(): void {
  const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
}
