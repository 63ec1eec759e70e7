import { fromByteArray } from "base64-js";
import { Image } from "expo-image";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button, Columns, EmptyState, Sheet } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { FileContent } from "@/lib/services/files";

const ZOOM_FACTOR = 2.5;

interface ImageViewerProps {
  file: FileContent;
  onClose: () => void;
}

export function ImageViewer({ file, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation(["attachments", "common"]);
  const { fileSharing } = useServices();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({ uri: `data:${file.mimeType};base64,${fromByteArray(file.bytes)}` }),
    [file],
  );
  const scale = isZoomed ? ZOOM_FACTOR : 1;
  return (
    <Sheet
      title={file.name}
      scroll={false}
      onClose={onClose}
      footer={
        <Columns>
          <Button
            variant="secondary"
            icon={isZoomed ? "zoom-out" : "zoom-in"}
            label={t(isZoomed ? "viewer.zoomOut" : "viewer.zoomIn")}
            className="grow px-2"
            disabled={hasFailed}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <Button
            variant="secondary"
            icon="ios-share"
            className="grow px-2"
            label={t("common:actions.share")}
            onPress={() => fileSharing.share(file)}
          />
        </Columns>
      }
    >
      <View
        className="mx-4 mb-2 flex-1 overflow-hidden rounded-2xl bg-neutral-soft"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {hasFailed ? (
          <EmptyState icon="broken-image" tone="warning" title={t("viewer.failed")} />
        ) : (
          <ScrollView>
            <ScrollView horizontal>
              <Image
                accessibilityLabel={file.name}
                source={source}
                contentFit="contain"
                // The disk cache is not encrypted, and signing out would not erase it.
                cachePolicy="none"
                style={{ width: frame.width * scale, height: frame.height * scale }}
                onError={() => setHasFailed(true)}
              />
            </ScrollView>
          </ScrollView>
        )}
      </View>
    </Sheet>
  );
}
