import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View, type ViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWideLayout } from "@/hooks/use-theme";

import { Backdrop } from "./backdrop";
import { IconButton } from "./button";
import { useConfirmDiscard } from "./discard-guard";
import { FormScrollView } from "./form-scroll-view";
import { Overlay } from "./overlay";
import { Text } from "./text";
import { useUnloadGuard } from "./unload-guard";

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** With unsaved changes, closing asks first. */
  isDirty?: boolean;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** With false, the sheet takes its full height and the children scroll themselves. */
  scroll?: boolean;
  children: ReactNode;
}

/** The handle, and a strip of the screen behind that shows where the sheet came from. */
const TOP_CLEARANCE = 44;

/** A bottom sheet, or a dialog in a wide window. It is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, onClose, isDirty = false, scroll = true } = props;
  const confirmDiscard = useConfirmDiscard();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isWideLayout = useIsWideLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE;
  useUnloadGuard(isDirty);

  function requestClose(): void {
    if (!isDirty) return onClose();
    void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
  }

  const content = <SheetContent {...props} onClose={requestClose} />;
  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Backdrop onPress={requestClose} />
      {isWideLayout ? (
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-center"
          style={{ paddingBottom: keyboardHeight }}
        >
          <View
            className="max-h-[90%] w-[520px] rounded-3xl border border-border bg-card pb-1 pt-4"
            style={scroll ? undefined : { height: 640 }}
          >
            {content}
          </View>
        </View>
      ) : (
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          // A browser scrolls an attached sheet's clipped container when focus enters it.
          detached={Platform.OS === "web"}
          enablePanDownToClose={!isDirty}
          enableContentPanningGesture={false}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetView>
            <View
              style={{
                maxHeight,
                height: scroll ? undefined : maxHeight,
                paddingBottom: Math.max(keyboardHeight, insets.bottom),
              }}
            >
              {content}
            </View>
          </BottomSheetView>
        </BottomSheet>
      )}
    </Overlay>
  );
}

function SheetBackground({ style }: Pick<ViewProps, "style">): ReactElement {
  return <View pointerEvents="none" style={style} className="rounded-t-3xl bg-card" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="h-5 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  );
}

function SheetContent({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3 px-4 pb-2">
        <View className="min-w-0 flex-1">
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon="close" label={t("actions.close")} onPress={onClose} />
      </View>
      {scroll ? (
        <FormScrollView style={{ flexGrow: 0, flexShrink: 1 }}>
          <View className="gap-3 px-4 pb-3 pt-1">{children}</View>
        </FormScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? <View className="gap-2.5 px-4 pb-3 pt-1">{footer}</View> : null}
    </>
  );
}
