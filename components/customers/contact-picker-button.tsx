import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, OptionSheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";

interface ContactPickerButtonProps {
  onPickName: (name: string) => void;
  onPickPhone: (phone: string) => void;
}

/** Renders nothing on a device that has no address book. */
export function ContactPickerButton({
  onPickName,
  onPickPhone,
}: ContactPickerButtonProps): ReactElement | null {
  const { t } = useTranslation("customers");
  const { isolate } = useFormat();
  const { contacts, links } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const [phoneChoices, setPhoneChoices] = useState<string[]>([]);
  if (!contacts) return null;

  const pickContact = async (): Promise<void> => {
    const result = await contacts.pick();
    setIsDenied(!result.ok && result.error.code !== "canceled");
    if (!result.ok) return;
    const phones = [...new Set(result.value.phones)];
    onPickName(result.value.name);
    if (phones.length > 1) setPhoneChoices(phones);
    else if (phones[0]) onPickPhone(phones[0]);
  };

  return (
    <>
      <Button
        variant="soft"
        size="sm"
        icon="contacts"
        label={t("form.pickContact")}
        onPress={pickContact}
      />
      {isDenied && (
        <Banner
          tone="warning"
          message={t("form.contactsDenied")}
          action={
            links.openAppSettings && {
              label: t("form.openSettings"),
              onPress: () => links.openAppSettings?.(),
            }
          }
        />
      )}
      {phoneChoices.length > 0 && (
        <OptionSheet
          label={t("form.pickPhone")}
          options={phoneChoices.map((value) => ({ value, label: isolate(value) }))}
          value={null}
          onChange={onPickPhone}
          onClose={() => setPhoneChoices([])}
        />
      )}
    </>
  );
}
