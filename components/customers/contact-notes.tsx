import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Button, ListGroup, Section, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useContactNotes } from "@/lib/queries/contact-notes";

const COLLAPSED_NOTE_COUNT = 3;

export function ContactNotes({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation(["customers", "toCollect"]);
  const { formatDate, formatDateTime, joinParts } = useFormat();
  const notes = useContactNotes(customerId).data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length === 0) return null;

  const shownNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  return (
    <Section title={t("detail.contactNotes")} count={notes.length}>
      <ListGroup>
        {shownNotes.map(({ id, text, promiseDate, authorName, createdAt }) => (
          <View key={id} className="gap-1 p-3.5">
            <Text selectable>{text}</Text>
            <View className="flex-row flex-wrap items-center justify-between gap-1">
              <Text variant="caption" tone="muted" className="shrink">
                {joinParts(formatDateTime(createdAt), authorName)}
              </Text>
              {promiseDate !== undefined && (
                <Badge
                  icon="handshake"
                  tone="accent"
                  label={t("toCollect:promise.future", {
                    date: formatDate(promiseDate, "dayMonth"),
                  })}
                />
              )}
            </View>
          </View>
        ))}
        {shownNotes.length < notes.length && (
          <Button
            variant="link"
            size="sm"
            label={t("detail.showOlderNotes")}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
