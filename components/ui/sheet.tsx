import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/lib/strings";

import { IconButton } from "./button";
import { Text } from "./text";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen, and does not scroll. */
  isFull?: boolean;
}

function Panel({ title, onClose, children, footer, isFull }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-onfill/60">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className={isFull ? "" : "grow"}
        style={{ minHeight: insets.top }}
      />
      <View
        className={`w-full max-w-[640px] shrink self-center rounded-t-card border-t border-line bg-page ${isFull ? "grow" : ""}`}
      >
        <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton isPlain icon="close" label={t("action.close")} onPress={onClose} />
        </View>
        {isFull ? (
          <View className="flex-1 justify-center">{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-1">
            {children}
          </ScrollView>
        )}
        <View className="gap-2 px-4 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Mount it to open it. iOS cannot open one modal while another closes, so no sheet leads straight to another. */
export function Sheet(props: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
    </Modal>
  );
}
