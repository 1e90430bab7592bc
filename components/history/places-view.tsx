import { useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";

import { Pending } from "@/components/load-states";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { EmptyState } from "@/components/ui/states";
import { usePlaces } from "@/hooks/history/use-places";
import { useRoughPosition } from "@/hooks/map/use-position";
import type { Bounds } from "@/lib/rules/geometry";
import { PLACE_ORDERS, type PlaceOrder } from "@/lib/rules/places";
import { t } from "@/lib/strings";

import { PlaceCard } from "./place-card";
import { PlacesMap } from "./places-map";

const PAGE_SIZE = 40;

export function PlacesView(): ReactElement {
  const [search, setSearch] = useState("");
  const [order, setOrder] = useState<PlaceOrder>("used");
  const [within, setWithin] = useState<Bounds | null>(null);
  const [isMap, setIsMap] = useState(false);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const origin = useRoughPosition(order === "nearest");
  const { data: places, error, refetch } = usePlaces({ order, search, within, origin, limit });

  function showList(cheapestWithin?: Bounds): void {
    setIsMap(false);
    setWithin(cheapestWithin ?? null);
    if (cheapestWithin) setOrder("cheapest");
  }
  const empty =
    search || within ? (
      <EmptyState icon="search-off" title={t("history.noMatchTitle")} body={t("history.noMatchBody")} />
    ) : (
      <EmptyState icon="place" title={t("places.emptyTitle")} body={t("places.emptyBody")} />
    );
  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <View className="flex-row gap-2">
          <View className="flex-1">
            <SearchField value={search} onChange={setSearch} />
          </View>
          {!isMap && <Chip icon="map" label={t("places.map")} onPress={() => setIsMap(true)} />}
        </View>
        {!isMap && (
          <ChipGroup>
            {PLACE_ORDERS.map((each) => (
              <Chip
                key={each}
                label={t(`places.${each}`)}
                isChosen={each === order}
                onPress={() => setOrder(each)}
                className="grow px-1"
              />
            ))}
            {within && <Chip isChosen icon="close" label={t("places.inArea")} onPress={() => setWithin(null)} />}
          </ChipGroup>
        )}
        {!isMap && order === "nearest" && !origin && <Notice text={t("places.noPosition")} />}
      </View>
      {isMap ? (
        <PlacesMap search={search} onList={showList} />
      ) : (
        <FlatList
          key={order}
          data={places}
          keyExtractor={(place) => place.id}
          renderItem={({ item }) => <PlaceCard place={item} origin={origin} />}
          ListEmptyComponent={places ? empty : <Pending error={error} refetch={refetch} />}
          onEndReached={() => places?.length === limit && setLimit(limit * 2)}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow px-4"
        />
      )}
    </>
  );
}
