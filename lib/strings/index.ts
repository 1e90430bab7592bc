import { common } from "./common";
import { data } from "./data";
import { history } from "./history";
import { parking } from "./parking";

const english = { ...common, ...parking, ...history, ...data };

export type StringKey = keyof typeof english;
export type StringValues = Record<string, string | number>;

/** A text with a "|" has a singular and a plural, chosen by `count`. Hermes has no Intl.PluralRules. */
export function t(key: StringKey, values: StringValues = {}): string {
  const [singular, plural = singular] = english[key].split("|") as [string, string?];
  return (values.count === 1 ? singular : plural).replace(/\{(\w+)\}/g, (whole, name: string) => {
    const value = values[name] ?? whole;
    return typeof value === "number" && value >= 1000 ? value.toLocaleString() : String(value);
  });
}
