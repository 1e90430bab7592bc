import { useState, type ReactElement } from "react";

import { PlacesView } from "@/components/history/places-view";
import { VisitsView } from "@/components/history/visits-view";
import { Screen } from "@/components/screen";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { t } from "@/lib/strings";

const VIEWS = ["visits", "places"] as const;

export function HistoryScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>("visits");
  const switcher = (
    <ChipGroup>
      {VIEWS.map((each) => (
        <Chip key={each} label={t(`history.${each}`)} isChosen={each === view} onPress={() => setView(each)} />
      ))}
    </ChipGroup>
  );
  return (
    <Screen isTab isFilled title={t("tab.History")} aside={switcher}>
      {view === "visits" ? <VisitsView /> : <PlacesView />}
    </Screen>
  );
}
