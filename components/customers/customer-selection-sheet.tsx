import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  RepresentativeFilter,
  type RepresentativeScope,
} from "@/components/collections/representative-filter";
import { Avatar, Button, CardRow, Icon, QueryList, Sheet, Touchable } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerSummary } from "@/lib/db/customers";
import { useCustomers } from "@/lib/queries/customers";
import { useRepresentatives } from "@/lib/queries/representatives";

export interface CustomerSelection {
  selectedIds: string[];
  addedIds: string[];
  removedIds: string[];
}

interface CustomerSelectionSheetProps {
  title: string;
  /** Read once, when the sheet opens. */
  initialIds: readonly string[];
  confirmLabel: string;
  /** The caller closes the sheet. */
  onConfirm: (selection: CustomerSelection) => unknown;
  onClose: () => void;
}

/** Chooses any number of customers. Select all applies to the rows that the filters leave. */
export function CustomerSelectionSheet(props: CustomerSelectionSheetProps): ReactElement {
  const { t } = useTranslation(["customerSelection", "customers"]);
  const { formatPhone, joinParts } = useFormat();
  const [initialIds] = useState(() => new Set(props.initialIds));
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [search, setSearch] = useState("");
  const [repId, setRepId] = useState<RepresentativeScope>();
  const { data, isError, refetch } = useCustomers({ search, repId });
  // Ordered by the initial selection, so that no row moves when it is pressed.
  const customers = data && [
    ...data.filter(({ id }) => initialIds.has(id)),
    ...data.filter(({ id }) => !initialIds.has(id)),
  ];
  const representatives = useRepresentatives().data ?? [];
  const shownIds = data?.map(({ id }) => id) ?? [];
  const areAllSelected = shownIds.every((id) => selectedIds.has(id));
  const selection: CustomerSelection = {
    selectedIds: [...selectedIds],
    addedIds: [...selectedIds].filter((id) => !initialIds.has(id)),
    removedIds: [...initialIds].filter((id) => !selectedIds.has(id)),
  };

  function setSelected(ids: string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  function renderCustomer({ id, name, phone, ...customer }: CustomerSummary): ReactElement {
    const isSelected = selectedIds.has(id);
    const repName = representatives.find((other) => other.id === customer.repId)?.name;
    return (
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => setSelected([id], !isSelected)}
        className="rounded-2xl"
      >
        <CardRow
          title={name}
          subtitle={joinParts(phone && formatPhone(phone), repName)}
          leading={<Avatar name={name} />}
          highlighted={isSelected}
          value={
            <Icon
              name={isSelected ? "check-box" : "check-box-outline-blank"}
              size={24}
              tone={isSelected ? "primary" : "muted"}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={props.title}
      subtitle={t("selectedCount", { count: selectedIds.size })}
      scroll={false}
      isDirty={selection.addedIds.length + selection.removedIds.length > 0}
      onClose={props.onClose}
      footer={
        <Button size="lg" label={props.confirmLabel} onPress={() => props.onConfirm(selection)} />
      }
    >
      <QueryList
        query={{ data: customers, isError, refetch }}
        search={{ value: search, onChangeText: setSearch, placeholder: t("customers:search") }}
        isFiltered={repId !== undefined}
        header={
          <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
            <RepresentativeFilter value={repId} onChange={setRepId} />
            {shownIds.length > 0 && (
              <Button
                variant="link"
                size="sm"
                label={areAllSelected ? t("clearAll") : t("selectAll", { total: shownIds.length })}
                onPress={() => setSelected(shownIds, !areAllSelected)}
              />
            )}
          </View>
        }
        getKey={(customer) => customer.id}
        renderItem={renderCustomer}
        empty={{ icon: "people", title: t("customers:empty.title") }}
      />
    </Sheet>
  );
}
