import { NavigationContainer, type ParamListBase } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OverlayHost } from "@/components/ui";
import { useDirection, useNavigationTheme } from "@/hooks/use-theme";

type ThemedContainerProps<ParamList extends ParamListBase> = ComponentProps<
  typeof NavigationContainer<ParamList>
>;

/** A navigation container with the app's theme and direction, and a host for sheets and dialogs. */
export function ThemedContainer<ParamList extends ParamListBase>({
  children,
  ...props
}: ThemedContainerProps<ParamList>): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      direction={useDirection()}
      // The browser stores titles in its history, so a title names a section and never a record.
      documentTitle={{
        formatter: (options) => [options?.title, t("appName")].filter(Boolean).join(" · "),
      }}
      {...props}
    >
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
