import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileGroup } from "@/components/settings/profile-group";
import { ListGroup, ListRow, Screen, Section } from "@/components/ui";
import { SECTION_GROUPS } from "@/navigation/sections";
import { useSectionActions } from "@/navigation/use-section-actions";

export function MoreScreen(): ReactElement {
  const { t } = useTranslation("sections");
  const sections = useSectionActions();
  const groups = SECTION_GROUPS.filter((group) =>
    sections.some((section) => section.group === group),
  );

  return (
    <Screen leading="none" title={t("title")} subtitle={t("subtitle")}>
      <ProfileGroup />
      {groups.map((group) => (
        <Section key={group} title={t(`groups.${group}`)}>
          <ListGroup>
            {sections
              .filter((section) => section.group === group)
              .map(({ name, label, icon, tone, Summary, onPress }) => (
                <ListRow
                  key={name}
                  title={label}
                  icon={icon}
                  iconTone={tone}
                  value={Summary && <Summary />}
                  chevron
                  onPress={onPress}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
