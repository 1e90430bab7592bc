import type { ReactElement } from "react";
import { View } from "react-native";

import { TYPE_ICONS } from "@/components/parking-type";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useSuggestedPlaces } from "@/hooks/history/use-places";
import { usePark } from "@/hooks/parking/use-park";
import { placeText } from "@/lib/format";
import { t } from "@/lib/strings";

export function Suggestions({ vehicleId }: { vehicleId?: string }): ReactElement | null {
  const places = useSuggestedPlaces();
  const { againAtPlace } = usePark();
  if (places.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="quiet">
        {t("home.suggestions")}
      </Text>
      <ChipStrip>
        {places.map((place) => (
          <Chip
            key={place.id}
            testID="suggestion"
            icon={place.pinned ? "push-pin" : TYPE_ICONS[place.usualType ?? "other"]}
            label={placeText(place)}
            aria-label={t("home.reuse", { place: placeText(place) })}
            onPress={() => againAtPlace(place.id, vehicleId)}
            className="max-w-48"
          />
        ))}
      </ChipStrip>
    </View>
  );
}
