import type { ReactElement } from "react";

import { Banner, PhoneField, TextField } from "@/components/ui";

import type { DestinationForm, DestinationKind } from "./use-destination-form";

interface DestinationFieldProps extends DestinationForm {
  kind: DestinationKind;
  label: string;
  hint?: string;
  autoFocus?: boolean;
}

export function DestinationField({ kind, request, ...props }: DestinationFieldProps): ReactElement {
  const fieldProps = { ...props, name: "destination", onChangeText: request.clearError } as const;
  return (
    <>
      {kind === "phone" ? (
        <PhoneField {...fieldProps} autoComplete="tel" placeholder={"\u200e079 012 3456"} />
      ) : (
        <TextField
          {...fieldProps}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="name@example.com"
        />
      )}
      {request.errorMessage && <Banner tone="danger" message={request.errorMessage} />}
    </>
  );
}
