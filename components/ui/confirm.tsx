import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { TONE_ICONS } from "./banner";
import { Backdrop } from "./backdrop";
import { Button } from "./button";
import { IconTile, type IconName } from "./icon";
import { Overlay } from "./overlay";
import { OverlayStack } from "./overlay-stack";
import { Text } from "./text";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: "primary" | "warning" | "danger";
  icon?: IconName;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onConfirm: () => unknown;
  onCancel: () => void;
  /** Figures or further choices, between the message and the buttons. */
  children?: ReactNode;
}

/** Open while mounted. For a plain question, `useConfirm` is shorter. */
export function ConfirmDialog({
  title,
  message,
  tone = "primary",
  onCancel,
  ...props
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <View className="flex-1 items-center justify-center px-6 py-12">
        <Backdrop onPress={onCancel} />
        <View className="max-h-full w-full max-w-sm rounded-3xl border border-border bg-card">
          <ScrollView contentContainerClassName="gap-2.5 p-5">
            <IconTile icon={props.icon ?? TONE_ICONS[tone]} tone={tone} size="lg" />
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {props.children}
            {/* Cancel comes first in focus order, so that Enter never confirms by accident. */}
            <View className="flex-col-reverse gap-2.5 pt-2">
              <Button
                label={props.cancelLabel ?? t("actions.cancel")}
                variant="secondary"
                onPress={onCancel}
              />
              <Button
                label={props.confirmLabel}
                variant={tone === "danger" ? "danger" : "primary"}
                onPress={props.onConfirm}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface PendingQuestion {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error("useConfirm requires an OverlayHost ancestor");
  return confirm;
}

/** Hosts sheets and dialogs. They can read every context that is provided above this component. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<PendingQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) =>
        setQuestion((previous) => {
          previous?.resolve(false);
          return { options, resolve };
        }),
      ),
    [],
  );

  function answerQuestion(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <OverlayStack>
        {children}
        {question && (
          <ConfirmDialog
            {...question.options}
            onConfirm={() => answerQuestion(true)}
            onCancel={() => answerQuestion(false)}
          />
        )}
      </OverlayStack>
    </ConfirmContext>
  );
}
