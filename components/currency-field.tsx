import type { ReactElement } from "react";

import { t } from "@/lib/strings";

import { Field } from "./ui/field";

/** Stands in a row beside the amounts that it is the currency of. */
export function CurrencyField({ value, onChange }: { value: string; onChange(code: string): void }): ReactElement {
  return (
    <Field
      label={t("cost.currencyLabel")}
      autoCapitalize="characters"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      className="grow basis-[4.5rem]"
    />
  );
}
