import type { ComponentProps, ReactElement } from "react";

import { Text } from "@/components/ui";
import { useDirection } from "@/hooks/use-theme";
import { containsArabic } from "@/lib/i18n/bidi";

/** Free text that may wrap, so it aligns with its own script instead of with the layout. */
export function Paragraph(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const matchesLayout = containsArabic(props.children) === (useDirection() === "rtl");
  return <Text {...props} align={matchesLayout ? "start" : "end"} />;
}
