import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppMark } from "@/components/app-mark";
import { Icon, Text, Touchable } from "@/components/ui";
import { mergeClasses } from "@/components/ui/class-names";
import { useAccountNames } from "@/hooks/use-account-names";

import type { Destination } from "./use-destinations";

interface SidebarItemProps {
  destination: Destination;
  isCurrent: boolean;
  onPress: () => void;
}

function SidebarItem({ destination, isCurrent, onPress }: SidebarItemProps): ReactElement {
  return (
    <Touchable
      aria-current={isCurrent ? "page" : undefined}
      onPress={onPress}
      className={mergeClasses(
        "min-h-11 flex-row items-center gap-3 rounded-lg px-3 [@media(pointer:fine)]:web:min-h-8",
        isCurrent ? "bg-primary-soft" : "web:hover:bg-neutral-soft",
      )}
    >
      <Icon name={destination.icon} tone={isCurrent ? "primary" : "muted"} />
      <Text
        variant="label"
        tone={isCurrent ? "primary" : "foreground"}
        numberOfLines={1}
        className="flex-1"
      >
        {destination.label}
      </Text>
    </Touchable>
  );
}

interface SidebarProps {
  groups: Destination[][];
  current: Destination | undefined;
  onOpen: (destination: Destination) => void;
}

export function Sidebar({ groups, current, onOpen }: SidebarProps): ReactElement {
  const { t } = useTranslation("shell");
  const { shopName } = useAccountNames();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t("sidebar")}
      className="w-56 border-e border-border bg-card"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="h-16 flex-row items-center gap-2.5 px-4">
        <AppMark size={32} />
        <Text variant="subheading" numberOfLines={2} className="flex-1">
          {shopName}
        </Text>
      </View>
      <ScrollView contentContainerClassName="px-2.5 pb-2">
        {groups.map((destinations, index) => (
          <Fragment key={destinations[0]?.route}>
            {index > 0 && <View className="mx-3 my-1.5 h-px bg-border" />}
            {destinations.map((destination) => (
              <SidebarItem
                key={destination.route}
                destination={destination}
                isCurrent={destination.route === current?.route}
                onPress={() => onOpen(destination)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
