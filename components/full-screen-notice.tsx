import type { ReactElement } from "react";

import { EmptyState, Screen, type EmptyStateProps } from "@/components/ui";

/** Replaces the whole app while it cannot run. */
export function FullScreenNotice(props: EmptyStateProps): ReactElement {
  return (
    <Screen leading="none">
      <EmptyState {...props} />
    </Screen>
  );
}
