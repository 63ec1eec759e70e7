import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Screen, showToast, Text } from "@/components/ui";
import { useApiRequest } from "@/hooks/use-api-request";
import { useCountdown } from "@/hooks/use-countdown";
import { useFormat } from "@/hooks/use-format";
import type { ApiResult } from "@/lib/api/http-client";

import { CODE_LENGTH, CodeInput } from "./code-input";
import { RequestButton } from "./request-button";
import { StepHeading } from "./step-heading";
import { useAuthApi, useFormatDestination, type SentCode } from "./use-destination-form";

interface CodeFormProps {
  sentCode: SentCode;
  submitLabel: string;
  /** Called with the sixth digit, and by the button. A failure is shown under the boxes. */
  onSubmit: (code: string) => Promise<ApiResult<unknown>>;
  onBack?: () => void;
}

/** The screen on which a one-time code is entered. */
export function CodeForm({ sentCode, submitLabel, onSubmit, onBack }: CodeFormProps): ReactElement {
  const { t } = useTranslation("accounts");
  const { language } = useFormat();
  const formatDestination = useFormatDestination();
  const authApi = useAuthApi();
  const request = useApiRequest();
  const resendDelay = useCountdown(sentCode.resendAfterSeconds);
  const [code, setCode] = useState("");
  const { destination } = sentCode;

  async function submitCode(fullCode: string): Promise<void> {
    const result = await request.send(() => onSubmit(fullCode));
    if (result?.ok === false && ["invalid_code", "destination_locked"].includes(result.error.code))
      setCode("");
  }

  function changeCode(newCode: string): void {
    if (request.isPending || newCode === code) return;
    setCode(newCode);
    request.clearError();
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    setCode("");
    const result = await request.send(() => authApi.requestCode({ destination, language }));
    if (!result?.ok) return;
    resendDelay.start(result.value.resendAfterSeconds);
    showToast(t("code.resent"));
  }

  const isComplete = code.length === CODE_LENGTH;
  return (
    <Screen
      onBack={onBack}
      footer={
        <RequestButton
          label={submitLabel}
          request={request}
          disabled={!isComplete}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading
        title={t("code.title")}
        message={`${t("code.sentTo", { destination: formatDestination(destination) })}\n${t("code.lifetime")}`}
      />
      <CodeInput
        value={code}
        onChange={changeCode}
        invalid={request.errorMessage !== undefined && !request.canRetry}
        disabled={request.isLocked}
      />
      {request.errorMessage && (
        <Banner
          tone="danger"
          icon={request.isLocked ? "lock-clock" : undefined}
          message={request.errorMessage}
        />
      )}
      {request.isLocked ? null : resendDelay.isRunning ? (
        <Text tone="muted" className="py-3">
          {t("code.resendIn", { time: resendDelay.remainingTime })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t("code.resend")}
          onPress={resendCode}
          className="-ms-1 self-start"
        />
      )}
    </Screen>
  );
}
