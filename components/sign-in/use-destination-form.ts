import { useMemo } from "react";
import { z } from "zod";

import { useZodForm, type ZodForm } from "@/components/ui";
import { useApiRequest, type ApiRequest } from "@/hooks/use-api-request";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { createAuthApi, type AuthApi } from "@/lib/api/auth-api";
import { parseEmail, parsePhone } from "@/lib/ledger";

export type DestinationKind = "phone" | "email";

/** A code that has been sent and not yet entered. */
export interface SentCode {
  /** An E.164 phone or an e-mail address. */
  destination: string;
  resendAfterSeconds: number;
}

export interface DestinationForm {
  form: ZodForm<{ destination: string }, { destination: string }>;
  request: ApiRequest;
}

export function useAuthApi(): AuthApi {
  const { serverUrl } = useServices();
  return useMemo(() => createAuthApi(serverUrl), [serverUrl]);
}

export function useFormatDestination(): (destination: string) => string {
  const { formatPhone } = useFormat();
  return (destination) => (destination.includes("@") ? destination : formatPhone(destination));
}

/** A form that sends a one-time code to the phone or e-mail address typed into it. */
export function useDestinationForm(
  kind: DestinationKind,
  onSent: (sentCode: SentCode) => void,
): DestinationForm {
  const authApi = useAuthApi();
  const { language } = useFormat();
  const request = useApiRequest();
  const form = useZodForm({
    defaultValues: { destination: "" },
    schema: (rules) =>
      z.object({ destination: rules.parseWith(kind === "phone" ? parsePhone : parseEmail) }),
    async onSubmit({ destination }) {
      const result = await request.send(() => authApi.requestCode({ destination, language }));
      if (result?.ok) onSent({ destination, ...result.value });
    },
  });
  return { form, request };
}
