import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, Section } from "@/components/ui";

export function DataGroup(): ReactElement {
  const { t } = useTranslation("privacy");
  const navigation = useNavigation();
  return (
    <Section title={t("dataGroup")}>
      <ListGroup>
        <ListRow
          icon="file-download"
          title={t("export.title")}
          subtitle={t("export.rowHint")}
          chevron
          onPress={() => navigation.navigate("Export")}
        />
        <ListRow
          icon="info"
          iconTone="neutral"
          title={t("about.title")}
          subtitle={t("about.rowHint")}
          chevron
          onPress={() => navigation.navigate("About")}
        />
        <ListRow
          icon="delete-forever"
          iconTone="danger"
          title={t("deletion.title")}
          chevron
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </Section>
  );
}
