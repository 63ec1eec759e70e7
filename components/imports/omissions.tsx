import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Divider, ListGroup, ListRow, Section, Sheet, Text, type IconName } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { ImportPlan } from "@/lib/db/imports";
import { formatColumnName, type ParsedImport, summarizeRow } from "@/lib/import";

interface OmissionGroup {
  name: "knownInvoices" | "ignoredColumns" | "skippedRows" | "conflicts" | "unmatchedReps";
  icon: IconName;
  items: { title: string; subtitle?: string }[];
}

interface OmissionsProps {
  parsed: ParsedImport;
  plan: ImportPlan;
}

const INLINE_ITEM_COUNT = 3;

function useOmissionGroups({ parsed, plan }: OmissionsProps): OmissionGroup[] {
  const { t } = useTranslation("imports");
  const { joinParts } = useFormat();
  const groups: OmissionGroup[] = [
    {
      name: "ignoredColumns",
      icon: "view-column",
      items: parsed.ignoredColumns.map(({ text, columnIndex }) => ({
        title: text,
        subtitle: t("columns.column", { name: formatColumnName(columnIndex) }),
      })),
    },
    {
      name: "skippedRows",
      icon: "table-rows",
      items: parsed.skippedRows.map((row) => ({
        title: t("row", { rowNumber: row.rowNumber }),
        subtitle: joinParts(...summarizeRow(row)),
      })),
    },
    {
      name: "conflicts",
      icon: "compare-arrows",
      items: parsed.customerConflicts.map(({ rowNumber, field, keptValue, ignoredValue }) => ({
        title: t("row", { rowNumber }),
        subtitle: joinParts(
          t(`fields.${field}`),
          t("omissions.conflict", { keptValue, ignoredValue }),
        ),
      })),
    },
    {
      name: "unmatchedReps",
      icon: "person-search",
      items: plan.unmatchedRepNames.map((title) => ({ title })),
    },
    {
      name: "knownInvoices",
      icon: "done-all",
      items: plan.knownInvoices.map(({ customerName, item }) => ({
        title: customerName,
        subtitle: item,
      })),
    },
  ];
  return groups.filter(({ items }) => items.length > 0);
}

/** Everything in the file that the import leaves out. Each row opens its full list. */
export function Omissions(props: OmissionsProps): ReactElement | null {
  const { t } = useTranslation("imports");
  const { joinParts } = useFormat();
  const groups = useOmissionGroups(props);
  const [openGroup, setOpenGroup] = useState<OmissionGroup>();
  if (groups.length === 0) return null;
  return (
    <Section title={t("omissions.title")}>
      <ListGroup>
        {groups.map((group) => (
          <ListRow
            key={group.name}
            icon={group.icon}
            iconTone={group.name === "knownInvoices" ? "neutral" : "warning"}
            title={joinParts(t(`omissions.${group.name}`), group.items.length)}
            subtitle={joinParts(
              ...group.items.slice(0, INLINE_ITEM_COUNT).map(({ title }) => title),
              group.items.length > INLINE_ITEM_COUNT && "…",
            )}
            chevron
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ListGroup>
      {openGroup && (
        <Sheet
          title={t(`omissions.${openGroup.name}`)}
          scroll={false}
          onClose={() => setOpenGroup(undefined)}
        >
          <Text variant="caption" tone="muted" className="px-4 pb-2">
            {t(`omissions.${openGroup.name}Hint`)}
          </Text>
          <FlashList
            data={openGroup.items}
            renderItem={({ item }) => <ListRow {...item} />}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </Section>
  );
}
