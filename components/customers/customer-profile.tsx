import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useContactActions } from "@/components/collections/use-contact-actions";
import {
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  Text,
  type IconName,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerDetail } from "@/lib/db/customers";

/** Unlike a `ListRow`'s title, the text is never cut short, and can be copied. */
function DetailRow({
  icon,
  label,
  text,
}: {
  icon: IconName;
  label: string;
  text: string;
}): ReactElement {
  return (
    <View className="flex-row gap-3 px-3.5 py-2.5">
      <IconTile icon={icon} tone="neutral" />
      <View className="min-w-0 flex-1 gap-0.5">
        <Text selectable>{text}</Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The guarantor and the other optional details. Renders nothing when there are none. */
export function CustomerProfile({ customer }: { customer: CustomerDetail }): ReactElement | null {
  const { t } = useTranslation("customers");
  const { formatPhone, joinParts } = useFormat();
  const { callPhone } = useContactActions();
  const { guarantorName, guarantorPhone, address, nationalId, notes } = customer;
  if (![guarantorName, guarantorPhone, address, nationalId, notes].some(Boolean)) return null;
  return (
    <Section title={t("detail.details")}>
      <ListGroup>
        {(guarantorName ?? guarantorPhone) !== undefined && (
          <ListRow
            icon="verified-user"
            iconTone="neutral"
            title={guarantorName ?? t("form.guarantor")}
            subtitle={joinParts(
              guarantorName && t("form.guarantor"),
              guarantorPhone && formatPhone(guarantorPhone),
            )}
            action={
              guarantorPhone && (
                <IconButton
                  plain
                  icon="call"
                  tone="primary"
                  label={t("detail.callGuarantor")}
                  onPress={() => callPhone(guarantorPhone)}
                />
              )
            }
          />
        )}
        {address !== undefined && (
          <DetailRow icon="place" label={t("form.address")} text={address} />
        )}
        {nationalId !== undefined && (
          <DetailRow icon="badge" label={t("form.nationalId")} text={nationalId} />
        )}
        {notes !== undefined && <DetailRow icon="notes" label={t("form.notes")} text={notes} />}
      </ListGroup>
    </Section>
  );
}
