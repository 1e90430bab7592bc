export type Routes = {
  Home: undefined;
  Nearby: undefined;
  History: undefined;
  Vehicles: undefined;
  Settings: undefined;
  Parking: { id: string; isReused?: boolean };
  /** Moves the pin of a parking, or with no id parks the chosen vehicle. */
  Mark: { id: string | null };
  Guide: { id: string };
  Visit: { id: string };
  EditVisit: { id: string };
  Place: { id: string };
  Vehicle: { id: string | null };
  Areas: undefined;
  AddArea: undefined;
  MapSource: undefined;
};

export const TABS = ["Home", "Nearby", "History", "Vehicles", "Settings"] as const;
export type TabName = (typeof TABS)[number];
export const isTab = (name: string): name is TabName => TABS.includes(name as TabName);
