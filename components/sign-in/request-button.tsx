import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import type { ApiRequest } from "@/hooks/use-api-request";

interface RequestButtonProps {
  label: string;
  request: ApiRequest;
  onPress: () => unknown;
  disabled?: boolean;
}

/** A main action that reads "Try again" after a request that got no answer. */
export function RequestButton({
  label,
  request,
  onPress,
  disabled = false,
}: RequestButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      size="lg"
      label={request.canRetry ? t("actions.retry") : label}
      loading={request.isPending}
      disabled={disabled || request.isLocked}
      onPress={onPress}
    />
  );
}
