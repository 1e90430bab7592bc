import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { PlacesView } from "@/components/history/places-view";
import { VisitsView } from "@/components/history/visits-view";
import { Screen } from "@/components/screen";
import { AudibleContext } from "@/components/ui/alert";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ShowingContext, useIsShowing } from "@/hooks/core/use-app";
import { t } from "@/lib/strings";

const VIEWS = ["visits", "places"] as const;
type ViewName = (typeof VIEWS)[number];

/** A hidden one is idle, and stays laid out: taken out of the layout, a list would lose its place. */
function Pane({ isChosen, children }: { isChosen: boolean; children: ReactNode }): ReactElement {
  const isShowing = useIsShowing() && isChosen;
  return (
    <View
      aria-hidden={!isChosen}
      collapsable={false}
      className={`absolute inset-0 ${isChosen ? "" : "pointer-events-none opacity-0 web:invisible"}`}
    >
      <ShowingContext value={isShowing}>
        <AudibleContext value={isShowing}>{children}</AudibleContext>
      </ShowingContext>
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  // Null until Places has been opened, which most visits to History never do.
  const [view, setView] = useState<ViewName | null>(null);
  const chosen = view ?? "visits";
  function choose(name: ViewName): void {
    Keyboard.dismiss();
    if (name !== chosen) setView(name);
  }
  const switcher = (
    <ChipGroup>
      {VIEWS.map((each) => (
        <Chip key={each} label={t(`history.${each}`)} isChosen={each === chosen} onPress={() => choose(each)} />
      ))}
    </ChipGroup>
  );
  return (
    <Screen isTab isFilled title={t("tab.History")} aside={switcher}>
      <Pane isChosen={chosen === "visits"}>
        <VisitsView />
      </Pane>
      {view && (
        <Pane isChosen={chosen === "places"}>
          <PlacesView />
        </Pane>
      )}
    </Screen>
  );
}
