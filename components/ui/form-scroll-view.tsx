import { useRef, type ReactElement } from "react";
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Room for the error or hint under the field. */
const REVEAL_MARGIN = 40;

/** A scroll view that keeps the focused field in sight when the keyboard shrinks it. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const minimumOffset = Math.min(y, y + height + REVEAL_MARGIN - layout.height);
        if (minimumOffset > scrollOffset.current)
          scrollView.current?.scrollTo({ y: minimumOffset });
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
    >
      <View ref={content} collapsable={false} style={{ flexGrow: 1 }}>
        {children}
      </View>
    </ScrollView>
  );
}
