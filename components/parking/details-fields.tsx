import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field, FieldError } from "@/components/ui/field";
import { Notice, NoticeAction } from "@/components/ui/notice";
import { useSessionCommands } from "@/hooks/parking/use-session";
import type { DetailsForm } from "@/hooks/parking/use-session-form";
import { dateText } from "@/lib/format";
import { PARKING_TYPES, type Session } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export const noteFromText = ({ noteFrom, timeZone }: Session): string | null =>
  noteFrom === null ? null : t("parking.noteFrom", { date: dateText(noteFrom, timeZone) });

export function DetailsFields({ session, form }: { session: Session; form: DetailsForm }): ReactElement {
  const { values, set, errors } = form;
  const { confirmNote } = useSessionCommands(session.id);
  const oldNote = values.note === session.note && noteFromText(session);
  return (
    <>
      <View className="gap-2">
        <Field
          multiline
          label={t("parking.note")}
          placeholder={t("parking.noteHint")}
          value={values.note}
          error={errors.note}
          onChangeText={(note) => set({ note })}
        />
        {oldNote && (
          <Notice tone="caution" icon="history" text={oldNote}>
            <NoticeAction label={t("parking.noteConfirm")} onPress={confirmNote} />
          </Notice>
        )}
      </View>
      <ChipGroup label={t("parking.type")}>
        {PARKING_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`type.${type}`)}
            isChosen={values.type === type}
            onPress={() => form.choose({ type: values.type === type ? null : type })}
            className="grow"
          />
        ))}
      </ChipGroup>
      <View className="gap-1.5">
        <View className="flex-row gap-2">
          <Field
            label={t("cost.label")}
            placeholder={t("cost.hint")}
            inputMode="decimal"
            value={values.cost}
            onChangeText={(cost) => set({ cost })}

            className="flex-[3]"
          />
          <Field
            label={t("cost.currencyLabel")}
            autoCapitalize="characters"
            autoCorrect={false}
            value={values.currency}
            onChangeText={(currency) => set({ currency })}

            className="flex-[2]"
          />
        </View>
        <FieldError error={errors.cost} />
      </View>
    </>
  );
}
