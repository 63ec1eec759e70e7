import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Input, mergeClasses, Touchable, useDiscardGuard } from "@/components/ui";

interface ComposerProps {
  /** The draft stays editable. */
  disabled: boolean;
  /** Resolves to whether the text was saved. */
  onSend: (text: string) => Promise<boolean>;
}

export function Composer({ disabled, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation("chat");
  const [draft, setDraft] = useState("");
  const hasText = draft.trim() !== "";
  const canSend = hasText && !disabled;
  useDiscardGuard(hasText);

  async function sendDraft(): Promise<void> {
    if (canSend && (await onSend(draft))) setDraft("");
  }

  return (
    <View className="flex-row items-center gap-2">
      <Input
        aria-label={t("question")}
        placeholder={t("placeholder")}
        value={draft}
        onChangeText={setDraft}
        enterKeyHint="send"
        submitBehavior="submit"
        // react-native-web reads this in place of `submitBehavior`.
        blurOnSubmit={false}
        onSubmitEditing={() => void sendDraft()}
        className="flex-1"
      />
      <Touchable
        aria-label={t("send")}
        disabled={!canSend}
        onPress={() => void sendDraft()}
        className={mergeClasses(
          "h-12 w-12 items-center justify-center rounded-xl bg-primary-solid",
          !canSend && "opacity-45",
        )}
      >
        <Icon name="send" tone="inverse" />
      </Touchable>
    </View>
  );
}
