import { refuse } from "./refusal";

// Letters whose stroke or ligature Unicode does not treat as an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  þ: "th",
  ı: "i",
  ς: "σ",
  "’": "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
const MAX_SEARCH_WORDS = 20;

/** Text as search compares it: without case or accents. */
export function fold(...texts: (string | null)[]): string {
  return texts
    .filter(Boolean)
    .join("\n")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{Mn}/gu, "")
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!);
}

export const searchWords = (query: string): string[] =>
  [...new Set(fold(query).split(/[\s,]+/))].filter(Boolean).slice(0, MAX_SEARCH_WORDS);

/** Typed text as it is stored: trimmed, and null when blank. */
export function readText(typed: string, max: number): string | null {
  const text = typed.trim();
  if (text.length > max) refuse("field.tooLong", { max, over: text.length - max });
  return text || null;
}

/** Turns the digits and separators of Arabic, Persian and East Asian keypads into plain ones. */
export const plainDigits = (typed: string): string =>
  typed
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ".")
    .trim();
