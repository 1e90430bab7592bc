import { findCoordinates, type Reading } from "./coordinates";
import { distanceM, type Point } from "./geometry";
import { readMapLink } from "./map-links";
import { refuse } from "./refusal";
import { storableText } from "./text";

export const MAX_SPOT_TEXT_LENGTH = 5000;
/** Two writings of one spot differ by their rounding: a second of arc is 31 m. */
const SAME_SPOT_M = 40;

const LINK =
  /(?<![\w.-])(?:https?:\/\/|(?:geo|carfinder):(?=\S)|(?:maps|comgooglemaps):\/\/|(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,6}(?=[/?]\S))[^\s<>[\]]{1,5000}/gi;
// A link that was put together by hand can have a space in its coordinates.
const SPACED_PAIR = /(geo:|[=@/]) ?(-?\d{1,3}\.\d{1,20},) ?(?=-?\d{1,3}\.\d)/gi;
const CLOSING_MARKS = /[.,;:!?)"'*”’»。、]{1,5}$/;

/** The spot that all the readings agree on, or null if none names one. */
function agreedSpot(readings: Reading[]): Point | null {
  const found = readings.filter((reading) => reading.point !== undefined);
  const exact = found.filter(({ isRough }) => !isRough);
  const [first, ...others] = (exact.length > 0 ? exact : found).map(({ point }) => point);
  if (first && others.some((other) => distanceM(first, other) > SAME_SPOT_M)) refuse("spotText.several");
  return first ?? null;
}

/** The spot that coordinates, a map link, or a whole message with either of them names. */
export function readSpotText(text: string): Point {
  if (text.length > MAX_SPOT_TEXT_LENGTH) refuse("spotText.tooLong", { max: MAX_SPOT_TEXT_LENGTH });
  const message = storableText(text)
    .replace(/\p{Cf}/gu, "")
    .replaceAll("&amp;", "&")
    .replace(SPACED_PAIR, "$1$2");
  const links = (message.match(LINK) ?? []).map((link) => link.replace(CLOSING_MARKS, ""));

  // This app's own link is the car, whatever else the note beside it names.
  const shared = agreedSpot(links.filter((link) => /^carfinder:/i.test(link)).map((link) => readMapLink(link)));
  if (shared) return shared;

  const readings = [...links.map((link) => readMapLink(link)), ...findCoordinates(message.replace(LINK, " # "))];
  const faults = readings.flatMap(({ fault }) => fault ?? []);
  // A link to some other site is the least likely thing to have been meant.
  const fault = faults.find((each) => each !== "spotText.otherLink") ?? faults[0];
  return agreedSpot(readings) ?? refuse(fault ?? "spotText.none");
}
