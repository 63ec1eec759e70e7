import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useUnreadCount } from "@/lib/queries/notifications";

const MAX_SHOWN_COUNT = 99;

/** The bell with the unread count. `hidesWhenRead` is for a header that is short of room. */
export function InboxButton({ hidesWhenRead }: { hidesWhenRead?: boolean }): ReactElement | null {
  const { t } = useTranslation("notifications");
  const { joinParts } = useFormat();
  const navigation = useNavigation();
  const count = useUnreadCount().data ?? 0;
  if (hidesWhenRead && count === 0) return null;
  return (
    <View>
      <IconButton
        icon="notifications"
        label={joinParts(t("title"), count > 0 && t("unreadCount", { count }))}
        onPress={() => navigation.navigate("Inbox")}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -end-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger-solid px-1"
        >
          <Text variant="small" tone="inverse" align="center" maxFontSizeMultiplier={1}>
            {Math.min(count, MAX_SHOWN_COUNT)}
          </Text>
        </View>
      )}
    </View>
  );
}
