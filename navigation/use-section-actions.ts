import { CommonActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Action } from "@/components/ui";
import { useServices } from "@/hooks/use-services";

import { SECTION_GROUPS, SECTIONS, type AppSection } from "./sections";

/** The sections, group by group, each with its label and a handler that opens it. */
export function useSectionActions(): (AppSection & Action)[] {
  const { t } = useTranslation("sections");
  const navigation = useNavigation();
  const services = useServices();
  const sections = SECTIONS.filter((section) => section.isAvailable?.(services) ?? true);
  return SECTION_GROUPS.flatMap((group) =>
    sections.filter((section) => section.group === group),
  ).map((section) => ({
    ...section,
    label: t(`names.${section.name}`),
    onPress: () => navigation.dispatch(CommonActions.navigate(section.route)),
  }));
}
