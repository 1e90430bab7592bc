import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { classes, type Tone } from "./classes";
import { Text } from "./text";

export function Card({ className, ...rest }: ViewProps): ReactElement {
  return <View className={classes("overflow-hidden rounded-card border border-line bg-card", className)} {...rest} />;
}

interface HeadProps {
  tile: ReactNode;
  label: string;
  title: string;
  /** Top right: a badge, or a live figure. */
  aside?: ReactNode;
}

export function CardHead({ tile, label, title, aside }: HeadProps): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      {tile}
      <View className="flex-1">
        <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" tone="brand" numberOfLines={1} className="shrink">
            {label}
          </Text>
          {aside}
        </View>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
      </View>
    </View>
  );
}

export function CardFoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="mx-4 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-line py-0.5">
      {children}
    </View>
  );
}

export function Badge({ label, tone = "quiet" }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className="rounded-full bg-raised px-2.5 py-0.5">
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
