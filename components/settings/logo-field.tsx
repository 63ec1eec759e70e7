import { fromByteArray } from "base64-js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { Banner, Button, Card, IconTile, Text } from "@/components/ui";
import { MAX_LOGO_LENGTH } from "@/constants/limits";
import { useServices } from "@/hooks/use-services";

const DATA_URI_PREFIX_LENGTH = "data:image/jpeg;base64,".length;
/** Base64 writes three bytes as four characters. */
const LOGO_OPTIONS = {
  maxDimension: 512,
  maxByteCount: Math.floor((MAX_LOGO_LENGTH - DATA_URI_PREFIX_LENGTH) / 4) * 3,
};

interface LogoFieldProps {
  /** A data URI, or empty. */
  logo: string;
  onChange: (logo: string) => void;
}

export function LogoField({ logo, onChange }: LogoFieldProps): ReactElement {
  const { t } = useTranslation("settings");
  const { filePicker } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);

  async function pickLogo(): Promise<void> {
    const photo = await filePicker.pickPhoto(LOGO_OPTIONS).catch((error: unknown) => {
      console.error("pickPhoto threw", error);
    });
    setIsUnreadable(!photo || (!photo.ok && photo.error.code !== "canceled"));
    if (photo?.ok)
      onChange(`data:${photo.value.mimeType};base64,${fromByteArray(photo.value.bytes)}`);
  }

  return (
    <>
      <Card className="flex-row items-center gap-4">
        {logo ? (
          // White in both themes, like the paper that it is printed on.
          <View className="rounded-2xl border border-border bg-white p-1.5">
            <Image
              accessible
              accessibilityLabel={t("shop.logo.title")}
              source={{ uri: logo }}
              resizeMode="contain"
              style={{ width: 74, height: 74 }}
            />
          </View>
        ) : (
          <IconTile icon="storefront" tone="neutral" size="xl" />
        )}
        <View className="flex-1 gap-2">
          <View>
            <Text variant="strong">{t("shop.logo.title")}</Text>
            <Text variant="caption" tone="muted">
              {t("shop.logo.hint")}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="soft"
              size="sm"
              label={t(logo ? "shop.logo.change" : "shop.logo.choose")}
              onPress={pickLogo}
            />
            {logo !== "" && (
              <Button
                variant="secondary"
                size="sm"
                label={t("shop.logo.remove")}
                onPress={() => onChange("")}
              />
            )}
          </View>
        </View>
      </Card>
      {isUnreadable && <Banner tone="warning" message={t("shop.logo.unreadable")} />}
    </>
  );
}
