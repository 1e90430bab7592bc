import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { classes, TEXT_TONES, type Tone } from "./classes";

const VARIANTS = {
  huge: "font-heavy text-huge web:text-[min(48px,12vw)] web:leading-[56px]",
  title: "font-heavy text-title",
  heading: "font-strong text-heading",
  strong: "font-strong text-body",
  body: "font-regular text-body",
  secondary: "font-regular text-secondary",
  control: "font-strong text-secondary",
  caption: "font-regular text-caption",
  badge: "font-strong text-caption",
  label: "font-strong text-caption uppercase tracking-wide",
};

// Figures of one width, so that a changing number does not jiggle.
const TABULAR = { fontVariant: ["tabular-nums" as const] };

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  isLive?: boolean;
  /** For a caption in a space that cannot grow: it follows the reader's text size only a little. */
  isCapped?: boolean;
}

export function Text({ variant = "body", tone = "ink", isLive, isCapped, className, ...rest }: Props): ReactElement {
  const names = classes(
    VARIANTS[variant],
    TEXT_TONES[tone],
    isCapped && "web:text-[min(0.75rem,14px)] web:leading-[18px]",
    className,
  );
  return (
    <NativeText
      className={names}
      style={isLive ? TABULAR : undefined}
      maxFontSizeMultiplier={isCapped ? 1.2 : undefined}
      {...rest}
    />
  );
}
