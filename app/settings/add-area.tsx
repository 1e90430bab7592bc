import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { GoneScreen, Screen, UnderMap } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { Field, Labelled } from "@/components/ui/field";
import { Notice, NoticeAction } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { routes } from "@/hooks/core/routes";
import { useFields } from "@/hooks/core/use-form";
import { useOverview, useSettings } from "@/hooks/core/use-overview";
import { useAreaCommands, useAreaEstimate } from "@/hooks/settings/use-areas";
import { sizeText } from "@/lib/format";
import { readAreaName } from "@/lib/rules/forms";
import type { Bounds } from "@/lib/rules/geometry";
import { boundsOf, ZOOM, type MapView, type Size } from "@/lib/rules/map-view";
import { check } from "@/lib/rules/refusal";
import type { TileSource } from "@/lib/rules/tile-source";
import { t } from "@/lib/strings";

const FRAME_INSET_PT = 28;

function AddArea({ source }: { source: TileSource }): ReactElement {
  const number = useOverview((all) => all.regions.length + 1);
  const draft = useFields({ name: t("area.defaultName", { number }) });
  const name = check(() => readAreaName(draft.values.name));
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const estimate = useAreaEstimate(source, bounds);
  const { add } = useAreaCommands();

  const frame = (view: MapView, { width, height }: Size): void =>
    setBounds(boundsOf(view, { width: width - 2 * FRAME_INSET_PT, height: height - 2 * FRAME_INSET_PT }));
  const isReady = name.value !== undefined && estimate.bytes !== undefined;
  const download = (): void => add(source, name.value!, bounds!, estimate.bytes!, routes.back);
  return (
    <Screen
      isFilled
      title={t("area.add")}
      subtitle={t("area.hint")}
      footer={<Button icon="download" label={t("area.download")} disabled={!isReady} onPress={download} />}
    >
      <MapPanel className="flex-1" maxZoom={ZOOM.district} onViewChange={frame}>
        <View
          pointerEvents="none"
          className="absolute rounded border-2 border-fill"
          style={{ inset: FRAME_INSET_PT }}
        />
        {estimate.error && (
          // Over the map, since in the flow it would resize the frame and so start another estimate.
          <View className="absolute inset-x-4 top-4 rounded-button bg-card">
            <Notice tone="danger" text={estimate.error}>
              <NoticeAction label={t("action.retry")} onPress={estimate.retry} />
            </Notice>
          </View>
        )}
      </MapPanel>
      <UnderMap>
        <Field
          label={t("area.name")}
          value={draft.values.name}
          error={name.error}
          selectTextOnFocus
          onChangeText={(typed) => draft.set({ name: typed })}
        />
        <Labelled label={t("area.estimate")}>
          <Text testID="area-estimate" aria-live="polite" variant="heading" numberOfLines={1}>
            {estimate.bytes === undefined
              ? t(estimate.error ? "area.unknown" : "area.estimating")
              : sizeText(estimate.bytes)}
          </Text>
        </Labelled>
      </UnderMap>
    </Screen>
  );
}

export function AddAreaScreen(): ReactElement {
  const { tileSource } = useSettings();
  return tileSource ? (
    <AddArea source={tileSource} />
  ) : (
    <GoneScreen title={t("area.add")} reason={t("area.noSourceTitle")} />
  );
}
