import L from "leaflet";

import { inkOn } from "@/lib/rules/colour";

import { PIN_HEIGHT, type MapPin } from "./map-surface.types";
import { MARK_CLASSES } from "./marks";

const PIN_WIDTH = 44;

function element(className: string, ...children: (Node | string)[]): HTMLElement {
  const made = Object.assign(document.createElement("div"), { className });
  // append() makes text of a string, so a name can never become markup.
  made.append(...children);
  return made;
}

export function pinIcon({ text, color }: MapPin): L.DivIcon {
  const head = element(`flex whitespace-nowrap shadow ${MARK_CLASSES.head} ${MARK_CLASSES.text}`, text);
  Object.assign(head.style, { backgroundColor: color, color: inkOn(color) });
  const html = element("flex flex-col items-center", head, element(MARK_CLASSES.stem));
  html.dataset.testid = "map-pin";
  return L.divIcon({
    html,
    className: "",
    iconSize: [PIN_WIDTH, PIN_HEIGHT + 2],
    iconAnchor: [PIN_WIDTH / 2, PIN_HEIGHT],
  });
}

export const userIcon = (isStale: boolean): L.DivIcon =>
  L.divIcon({
    html: element(`${MARK_CLASSES.user} shadow ${isStale ? "bg-quiet" : "bg-info"}`),
    className: "",
    iconSize: [18, 18],
  });
