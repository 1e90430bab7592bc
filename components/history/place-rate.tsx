import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CurrencyField } from "@/components/currency-field";
import { Button } from "@/components/ui/button";
import { Field, FieldError } from "@/components/ui/field";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useRateForm } from "@/hooks/history/use-place-forms";
import { rateText } from "@/lib/format/place-prices";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

function RateSheet({ form, onClose }: { form: ReturnType<typeof useRateForm>; onClose(): void }): ReactElement {
  const { values, set, errors, submit } = form;
  const save = async (): Promise<unknown> => !errors.rate && (await submit()) && onClose();
  return (
    <Sheet
      title={t("rate.title")}
      onClose={() => (onClose(), submit())}
      footer={<Button icon="check" label={t("action.save")} disabled={Boolean(errors.rate)} onPress={save} />}
    >
      <View className="flex-row flex-wrap items-end gap-2">
        {(["hourly", "dailyMax"] as const).map((name) => (
          <Field
            key={name}
            label={t(`rate.${name}`)}
            inputMode="decimal"
            value={values[name]}
            onChangeText={(typed) => set({ [name]: typed })}
            onSubmitEditing={save}
            className="grow basis-[6.75rem]"
          />
        ))}
        <CurrencyField value={values.currency} onChange={(currency) => set({ currency })} />
      </View>
      <FieldError error={errors.rate} />
      <Text variant="secondary" tone="quiet">
        {t("rate.explained")}
      </Text>
    </Sheet>
  );
}

/** The form outlives the sheet, so that a refused rate is still there to correct. */
export function RateRow({ place }: { place: KnownPlace }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const form = useRateForm(place);
  return (
    <>
      <Row
        icon="payments"
        title={t("rate.title")}
        detail={rateText(place) ?? t("rate.none")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RateSheet form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}
