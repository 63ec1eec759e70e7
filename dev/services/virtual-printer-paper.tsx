import { fromByteArray } from "base64-js";
import { useMemo, type ReactNode } from "react";
import { Button, Image, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { encodePaperAsPng } from "./esc-pos-decoder";
import type { VirtualPrinter } from "./virtual-printer";

/** Shows the last job that `printer` received, over the app. */
export function VirtualPrinterPaper({ printer }: { printer: VirtualPrinter }): ReactNode {
  const paper = useStore(printer.output, (state) => state.paper);
  const base64 = useMemo(() => paper && fromByteArray(encodePaperAsPng(paper)), [paper]);
  if (!paper) return null;

  const closePaper = (): void => printer.output.setState({ paper: null });
  return (
    <Modal transparent onRequestClose={closePaper}>
      <View style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.roll}>
          <Image
            accessibilityLabel="Virtual printer paper"
            source={{ uri: `data:image/png;base64,${base64}` }}
            style={{ width: paper.width / 2, height: paper.rows.length / 2 }}
          />
        </ScrollView>
        <Button title="Tear off" onPress={closePaper} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    gap: 16,
    paddingVertical: 56,
    backgroundColor: "#000c",
  },
  roll: { padding: 12, backgroundColor: "white" },
});
