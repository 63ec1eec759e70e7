import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, OptionSheet } from "@/components/ui";
import { useRepresentatives } from "@/lib/queries/representatives";

/** Undefined is everyone, and null the customers who have no representative. */
export type RepresentativeScope = string | null | undefined;

const EVERYONE = "all";
const UNASSIGNED = "none";

interface RepresentativeFilterProps {
  value: RepresentativeScope;
  onChange: (value: RepresentativeScope) => void;
}

/** Renders nothing in a shop that has no representatives. */
export function RepresentativeFilter({
  value,
  onChange,
}: RepresentativeFilterProps): ReactElement | null {
  const { t } = useTranslation("toCollect");
  const representatives = useRepresentatives().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (representatives.length === 0 && value === undefined) return null;

  const options = [
    { value: EVERYONE, label: t("everyone") },
    ...representatives.map(({ id, name }) => ({ value: id, label: name })),
    { value: UNASSIGNED, label: t("noRepresentative") },
  ];
  const selectedValue = value === null ? UNASSIGNED : (value ?? EVERYONE);
  const label =
    options.find((option) => option.value === selectedValue)?.label ?? t("representative");
  return (
    <>
      <Chip icon="badge" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          label={t("representative")}
          options={options}
          value={selectedValue}
          onChange={(choice) =>
            onChange(choice === EVERYONE ? undefined : choice === UNASSIGNED ? null : choice)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
