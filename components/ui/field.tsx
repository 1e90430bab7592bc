import type { ReactElement, ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { t } from "@/lib/strings";

import { AlertText } from "./alert";
import { IconButton } from "./button";
import { classes } from "./classes";
import { Icon } from "./icon";
import { usePalette } from "./palette";
import { Text } from "./text";

export const INPUT_BOX = "min-h-12 rounded-chip border border-line bg-card px-3 font-regular text-field text-ink";

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  return error ? (
    <AlertText variant="secondary" tone="danger">
      {error}
    </AlertText>
  ) : null;
}

interface LabelledProps {
  label: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

export function Labelled({ label, error, className, children }: LabelledProps): ReactElement {
  return (
    <View className={classes("gap-1.5", className)}>
      <Text variant="control" tone="quiet">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}

export function Field({
  label,
  error,
  className,
  ...rest
}: TextInputProps & Omit<LabelledProps, "children">): ReactElement {
  const palette = usePalette();
  return (
    <Labelled label={label} error={error} className={className}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.quiet}
        textAlignVertical={rest.multiline ? "top" : "center"}
        className={classes(INPUT_BOX, rest.multiline && "max-h-40 min-h-20 py-3", error && "border-danger")}
        {...rest}
      />
    </Labelled>
  );
}

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }): ReactElement {
  const palette = usePalette();
  return (
    <View className="justify-center">
      <TextInput
        aria-label={t("history.search")}
        placeholder={t("history.searchHint")}
        placeholderTextColor={palette.quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={classes(INPUT_BOX, "pl-10", value !== "" && "pr-11")}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" tone="quiet" size={20} />
      </View>
      {value !== "" && (
        <IconButton
          isPlain
          icon="close"
          label={t("history.clearSearch")}
          onPress={() => onChange("")}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
