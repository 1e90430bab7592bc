import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/field";
import { EmptyState } from "@/components/ui/states";
import { routes } from "@/hooks/core/routes";
import { useOverview } from "@/hooks/core/use-overview";
import { useTotals, useVisits } from "@/hooks/history/use-history";
import { countText } from "@/lib/format";
import { PARKING_TYPES, type ParkingType } from "@/lib/rules/records";
import { t } from "@/lib/strings";

import { DatesSheet, type NamedRange } from "./dates-sheet";
import { VisitList } from "./visit-list";
import { VisitTotal } from "./visit-total";

interface Filters {
  search: string;
  vehicleId: string | null;
  type: ParkingType | null;
  dates: NamedRange | null;
  onlyWork: boolean;
  onlyWithoutCost: boolean;
}
const NO_FILTERS: Filters = {
  search: "",
  vehicleId: null,
  type: null,
  dates: null,
  onlyWork: false,
  onlyWithoutCost: false,
};

export function VisitsView(): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const vehicles = useOverview((all) => all.everyVehicle);
  // A deleted vehicle has no chip left to switch its filter off.
  const vehicleChips = vehicles.length > 1 ? vehicles : [];
  const vehicleId = vehicleChips.find(({ id }) => id === filters.vehicleId)?.id ?? null;
  const filter = { ...useDeferredValue(filters), vehicleId };
  const visits = useVisits(filter);
  const totals = useTotals(filter).data;
  const change = (changes: Partial<Filters>): void => setFilters({ ...filters, ...changes });
  const isFiltered = Object.values({ ...filters, vehicleId }).some(Boolean);

  const header = (
    <View className="gap-2">
      <SearchField value={filters.search} onChange={(search) => change({ search })} />
      <ChipStrip>
        <Chip
          icon="date-range"
          label={filters.dates?.label ?? t("dates.title")}
          isChosen={filters.dates !== null}
          onPress={() => setIsChoosingDates(true)}
        />
        <Chip
          icon="work-outline"
          label={t("work.label")}
          isChosen={filters.onlyWork}
          onPress={() => change({ onlyWork: !filters.onlyWork })}
        />
        {vehicleChips.map(({ id, name, archivedAt }) => (
          <Chip
            key={id}
            label={archivedAt === null ? name : t("history.deletedVehicle", { name })}
            count={countText(totals?.vehicles[id] ?? 0)}
            isChosen={id === vehicleId}
            onPress={() => change({ vehicleId: id === vehicleId ? null : id })}
          />
        ))}
        {PARKING_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`type.${type}`)}
            isChosen={type === filters.type}
            onPress={() => change({ type: type === filters.type ? null : type })}
          />
        ))}
      </ChipStrip>
      {totals && totals.all.visits > 0 && (
        <VisitTotal
          total={totals.all}
          filter={filter}
          isFiltered={isFiltered}
          onToggleWithoutCost={() => change({ onlyWithoutCost: !filters.onlyWithoutCost })}
        />
      )}
    </View>
  );
  // Entering the last missing cost empties this list, which is the job done and no failed search.
  const empty = filters.onlyWithoutCost ? (
    <EmptyState icon="task-alt" tone="good" title={t("history.allPriced")}>
      <Button label={t("history.showPriced")} onPress={() => change({ onlyWithoutCost: false })} />
    </EmptyState>
  ) : isFiltered ? (
    <EmptyState icon="search-off" title={t("history.noMatchTitle")} body={t("history.noMatchBody")}>
      <Button label={t("history.clearFilters")} onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  ) : (
    <EmptyState icon="history" title={t("history.emptyTitle")} body={t("history.emptyBody")}>
      <Button label={t("action.goHome")} onPress={routes.home} />
    </EmptyState>
  );
  const hasNoHistory = !isFiltered && visits.visits?.length === 0;
  return (
    <>
      <VisitList
        {...visits}
        totals={totals}
        header={hasNoHistory ? <></> : header}
        empty={empty}
        isSearched={filter.search !== ""}
      />
      {isChoosingDates && (
        <DatesSheet
          chosen={filters.dates}
          onChoose={(dates) => change({ dates })}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
