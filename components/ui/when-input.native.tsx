import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { calendarText, clockText, gregorianLocale } from "@/lib/format";
import { t } from "@/lib/strings";

import { Button } from "./button";
import type { WhenInputProps } from "./when-input.types";

const two = (value: number): string => String(value).padStart(2, "0");

// A time stands on a day with no clock change, and a date at noon, so that the phone's zone cannot shift either.
const toDate = (mode: WhenInputProps["mode"], value: string): Date =>
  value ? new Date(mode === "date" ? `${value}T12:00:00` : `2001-01-15T${value}:00`) : new Date();

const toValue = (mode: WhenInputProps["mode"], date: Date): string =>
  mode === "date"
    ? `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`
    : `${two(date.getHours())}:${two(date.getMinutes())}`;

export function WhenInput({ mode, label, value, onChange }: WhenInputProps): ReactElement {
  const picker = {
    mode,
    value: toDate(mode, value),
    onValueChange: (_: unknown, date: Date) => onChange(toValue(mode, date)),
  };
  // The iOS control cannot be blank, so until there is a value a button stands in for it.
  if (Platform.OS === "ios" && value) {
    // A time is given no locale, which would override the phone's 24-hour switch.
    const locale = mode === "date" ? gregorianLocale() : undefined;
    return <DateTimePicker {...picker} locale={locale} display="compact" accessibilityLabel={label} />;
  }

  const shown =
    mode === "date" ? value && calendarText(value) : value && clockText(Date.parse(`2001-01-15T${value}:00Z`), "UTC");
  return (
    <Button
      kind="secondary"
      label={shown || t("field.choose")}
      aria-label={shown ? `${label}: ${shown}` : label}
      className="grow"
      onPress={() =>
        Platform.OS === "ios" ? onChange(toValue(mode, picker.value)) : DateTimePickerAndroid.open(picker)
      }
    />
  );
}
