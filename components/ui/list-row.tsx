import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { TextTone, Tone } from "@/constants/theme";
import { useAppearance } from "@/hooks/use-theme";

import { mergeClasses, SOFT_CLASSES } from "./class-names";
import { Icon, IconTile, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: string;
  titleTone?: TextTone;
  /** A string is shown as a caption; badges and other elements wrap in a row. */
  subtitle?: ReactNode;
  subtitleTone?: TextTone;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown in place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** Read-only content at the end: a string, an amount or a badge. */
  value?: ReactNode;
  /** A control at the end. It stays outside the row's own press target. */
  action?: ReactNode;
  /** Content under the row, such as a progress bar. */
  children?: ReactNode;
  /** Tints the row and its text, as for a paid or overdue installment. */
  tone?: Tone;
  chevron?: boolean;
  /** Strikes the title through, as for a voided payment. */
  voided?: boolean;
  /** Makes a pressable row one of a set of choices, for screen readers. */
  selected?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: ListRowProps & { className?: string }): ReactElement {
  const { action, tone, selected, onPress, testID, className } = props;
  const classes = mergeClasses(
    "min-h-14 min-w-0 flex-1 justify-center gap-2.5 px-3.5 py-2.5",
    action ? "pe-2" : null,
  );
  return (
    <View
      testID={testID}
      className={mergeClasses("flex-row items-center", className, tone && SOFT_CLASSES[tone])}
    >
      {onPress ? (
        <Touchable
          {...(selected !== undefined && { role: "radio", "aria-checked": selected })}
          onPress={() => onPress()}
          className={mergeClasses(classes, "rounded-2xl")}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View className={classes}>
          <RowContent {...props} />
        </View>
      )}
      {action ? <View className="flex-row items-center gap-1 pe-3">{action}</View> : null}
    </View>
  );
}

function RowContent(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, value, tone, voided } = props;
  const { fontScale } = useAppearance();
  const isEnlarged = fontScale > 1;
  const titleBasis = subtitle ? 96 * fontScale : isEnlarged ? "auto" : 64;
  return (
    <>
      <View className="flex-row items-center gap-3">
        {leading ?? (icon && <IconTile icon={icon} tone={props.iconTone} />)}
        {/* A value that would squeeze the title wraps onto a line of its own. */}
        <View className="min-w-0 flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
          <View className="min-w-0 shrink grow gap-0.5" style={{ flexBasis: titleBasis }}>
            <Text
              variant="strong"
              tone={voided ? "muted" : props.titleTone}
              numberOfLines={2}
              className={voided ? "line-through" : undefined}
            >
              {title}
            </Text>
            {typeof subtitle === "string" ? (
              subtitle !== "" && (
                <Text variant="caption" tone={props.subtitleTone ?? tone ?? "muted"}>
                  {subtitle}
                </Text>
              )
            ) : subtitle ? (
              <View className="flex-row flex-wrap items-center gap-1">{subtitle}</View>
            ) : null}
          </View>
          {typeof value === "string" ? (
            <Text
              variant="caption"
              tone="muted"
              align="end"
              numberOfLines={2}
              className={isEnlarged ? "max-w-full" : "max-w-[45%]"}
            >
              {value}
            </Text>
          ) : value ? (
            <View className="max-w-full items-end gap-0.5">{value}</View>
          ) : null}
        </View>
        {props.chevron && <Icon name="chevron-right" />}
      </View>
      {props.children}
    </>
  );
}

/** A row that is a card of its own, as in the customers list. */
export function CardRow({
  highlighted,
  ...props
}: ListRowProps & { highlighted?: boolean }): ReactElement {
  return (
    <ListRow
      {...props}
      className={mergeClasses(
        "overflow-hidden rounded-2xl border bg-card py-0.5",
        highlighted ? "border-primary" : "border-border",
      )}
    />
  );
}
