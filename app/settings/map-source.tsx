import type { ReactElement } from "react";

import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Spinner } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { routes } from "@/hooks/core/routes";
import { useSettings } from "@/hooks/core/use-overview";
import { useSourceForm } from "@/hooks/settings/use-source-form";
import { t } from "@/lib/strings";

export function MapSourceScreen(): ReactElement {
  const { tileSource } = useSettings();
  const { values, set, trial, save, remove } = useSourceForm(routes.back);
  const label = t(trial.state === "noTile" ? "source.saveAnyway" : "action.save");
  return (
    <Screen
      title={t("source.title")}
      footer={<Button icon="check" label={label} disabled={trial.state === "trying"} onPress={save} />}
    >
      <Text tone="quiet">{t("source.how")}</Text>
      <Field
        label={t("source.url")}
        placeholder={t("source.urlHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={values.url}
        error={trial.state === "failed" ? trial.reason : undefined}
        onChangeText={(url) => set({ url })}
      />
      {trial.state === "noTile" && <Notice tone="caution" text={t("source.noTileHere")} />}
      <Field
        label={t("source.credit")}
        placeholder={t("source.creditHint")}
        value={values.credit}
        onChangeText={(credit) => set({ credit })}
      />
      {trial.state === "trying" && <Spinner />}
      {tileSource && (
        <RowGroup>
          <Row icon="delete-outline" tone="danger" title={t("source.remove")} onPress={remove} />
        </RowGroup>
      )}
    </Screen>
  );
}
