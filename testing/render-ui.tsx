import { render, type RenderResult } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { OverlayHost, UiProvider } from "@/components/ui";
import { i18n, type Language } from "@/lib/i18n";

interface RenderUiOptions {
  language?: Language;
  areAmountsHidden?: boolean;
}

/** Renders a part that needs the design system but no account or navigator. */
export async function renderUi(
  element: ReactElement,
  { language = "en", areAmountsHidden }: RenderUiOptions = {},
): Promise<RenderResult> {
  await i18n.changeLanguage(language);
  return render(
    <UiProvider colorScheme="light" areAmountsHidden={areAmountsHidden}>
      <OverlayHost>{element}</OverlayHost>
    </UiProvider>,
  );
}
