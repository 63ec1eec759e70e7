import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import type { Tone } from "@/constants/theme";
import { useDirection } from "@/hooks/use-theme";

import { mergeClasses, SOFT_CLASSES } from "./class-names";
import { Touchable } from "./touchable";

const CARD_CLASSES = "overflow-hidden rounded-2xl border border-border bg-card";

interface CardProps extends ViewProps {
  /** Tints the card, as for the live preview in a form. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, className, ...props }: CardProps): ReactElement {
  const classes = mergeClasses(
    CARD_CLASSES,
    "gap-2.5 p-3.5",
    tone && ["border-transparent", SOFT_CLASSES[tone]],
    className,
  );
  if (onPress) return <Touchable onPress={() => onPress()} className={classes} {...props} />;
  return <View className={classes} {...props} />;
}

/** A card of rows with a line between each two. */
export function ListGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View className={mergeClasses(CARD_CLASSES, className)}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider({ dashed = false }: { dashed?: boolean }): ReactElement {
  if (!dashed) return <View className="h-px bg-border" />;
  // iOS draws a dashed border only when all four sides have one, so three are clipped away.
  return (
    <View className="h-px overflow-hidden opacity-50">
      <View className="h-1 border border-dashed border-outline" />
    </View>
  );
}

interface ColumnsProps {
  children: ReactNode;
  /** Stacks the children where a column would be too narrow for a date on one line. */
  hasDate?: boolean;
  className?: string;
}

/** The width of a date field with the longest month name of each language. */
const DATE_COLUMN_WIDTHS = { ltr: 150, rtl: 185 };

/** Lays its children side by side at equal widths, as for two fields or two buttons. */
export function Columns({ children, hasDate = false, className }: ColumnsProps): ReactElement {
  const direction = useDirection();
  const style = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: hasDate ? DATE_COLUMN_WIDTHS[direction] : 0,
  };
  return (
    <View className={mergeClasses("flex-row gap-2.5", hasDate && "flex-wrap", className)}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} className="min-w-0" style={style}>
          {child}
        </View>
      ))}
    </View>
  );
}
