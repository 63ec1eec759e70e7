import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FullScreenNotice } from "@/components/full-screen-notice";

function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(["shell", "common"]);
  return (
    <FullScreenNotice
      icon="error-outline"
      tone="danger"
      title={t("crash.title")}
      message={t("crash.message")}
      action={{ label: t("common:actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

interface ErrorBoundaryProps {
  /** `hasCrashed` is true after a retry, when the screen that threw should not open again. */
  children: (hasCrashed: boolean) => ReactNode;
}

/** Catches a rendering error. Accounts live outside React, so they keep syncing meanwhile. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { isShowingError: false, hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundary["state"] {
    return { isShowingError: true, hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.isShowingError) return this.props.children(this.state.hasCrashed);
    return <CrashNotice onRetry={() => this.setState({ isShowingError: false })} />;
  }
}
