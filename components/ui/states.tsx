import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { t } from "@/lib/strings";

import type { Tone } from "./classes";
import { IconTile, type IconName } from "./icon";
import { usePalette } from "./palette";
import { Text } from "./text";

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, children }: EmptyProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile name={icon} tone={tone} size="large" />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {body && (
        <Text tone="quiet" className="text-center">
          {body}
        </Text>
      )}
      <View className="mt-3 min-w-44 gap-2">{children}</View>
    </View>
  );
}

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label={t("state.loading")} color={usePalette().brand} />;
}

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 bg-fill" style={{ width: `${percent}%` }} />
    </View>
  );
}
