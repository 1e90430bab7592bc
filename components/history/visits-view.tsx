import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/field";
import { EmptyState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { routes } from "@/hooks/core/routes";
import { useOverview } from "@/hooks/core/use-overview";
import { useExport, useTotals, useVisits } from "@/hooks/history/use-history";
import { countText, dotted, spendText } from "@/lib/format";
import type { Total } from "@/lib/rules/money";
import { PARKING_TYPES, type ParkingType } from "@/lib/rules/records";
import { t } from "@/lib/strings";

import { DatesSheet, type NamedRange } from "./dates-sheet";
import { VisitList } from "./visit-list";

interface Filters {
  search: string;
  vehicleId: string | null;
  type: ParkingType | null;
  dates: NamedRange | null;
}
const NO_FILTERS: Filters = { search: "", vehicleId: null, type: null, dates: null };

function TotalCard({ total, onExport }: { total: Total; onExport(): void }): ReactElement {
  const { visits, withoutCost } = total;
  return (
    <Card testID="history-total" className="px-4 pt-3">
      <Text variant="strong">{spendText(total) || t("visit.noCost")}</Text>
      <View className="-mt-2 flex-row items-center">
        <Text variant="secondary" tone="quiet" className="flex-1 py-2">
          {dotted(
            t("history.count", { count: visits }),
            withoutCost > 0 && t("history.withoutCost", { count: withoutCost }),
          )}
        </Text>
        <Button
          kind="link"
          icon="ios-share"
          label={t("history.csv")}
          aria-label={t("history.export")}
          onPress={onExport}
          className="-mr-2"
        />
      </View>
    </Card>
  );
}

export function VisitsView(): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const vehicles = useOverview((all) => all.everyVehicle);
  // A deleted vehicle has no chip left to switch its filter off.
  const vehicleId = vehicles.find(({ id }) => id === filters.vehicleId)?.id ?? null;
  const filter = { ...useDeferredValue(filters), vehicleId };
  const visits = useVisits(filter);
  const totals = useTotals(filter).data;
  const exportShown = useExport(filter);
  const change = (changes: Partial<Filters>): void => setFilters({ ...filters, ...changes });
  const isFiltered = Object.values({ ...filters, vehicleId }).some(Boolean);
  const allVisits = Object.values(totals?.vehicles ?? {}).reduce((sum, count) => sum + count, 0);

  const header = (
    <>
      <SearchField value={filters.search} onChange={(search) => change({ search })} />
      {vehicles.length > 1 && (
        <ChipStrip>
          <Chip
            label={t("history.allVehicles")}
            count={countText(allVisits)}
            isChosen={!vehicleId}
            onPress={() => change({ vehicleId: null })}
          />
          {vehicles.map(({ id, name, archivedAt }) => (
            <Chip
              key={id}
              label={archivedAt === null ? name : t("history.deletedVehicle", { name })}
              count={countText(totals?.vehicles[id] ?? 0)}
              isChosen={id === vehicleId}
              onPress={() => change({ vehicleId: id })}
            />
          ))}
        </ChipStrip>
      )}
      <ChipStrip>
        <Chip
          icon="date-range"
          label={filters.dates?.label ?? t("dates.title")}
          isChosen={filters.dates !== null}
          onPress={() => setIsChoosingDates(true)}
        />
        {PARKING_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`type.${type}`)}
            isChosen={type === filters.type}
            onPress={() => change({ type: type === filters.type ? null : type })}
          />
        ))}
      </ChipStrip>
      {totals && totals.all.visits > 0 && <TotalCard total={totals.all} onExport={exportShown} />}
    </>
  );
  const empty = isFiltered ? (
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
      <VisitList {...visits} totals={totals} header={hasNoHistory ? <></> : header} empty={empty} />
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
