import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import type { Tone } from "./classes";
import { Icon, IconTile, type IconName } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: GroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" aria-level={2} variant="label" tone="quiet" className="px-1">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View key={(child as ReactElement).key} className={index > 0 ? "border-t border-line" : ""}>
            {child}
          </View>
        ))}
      </Card>
      {footnote && (
        <Text variant="secondary" tone="quiet" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon. */
  tile?: ReactNode;
  /** At the end. A row that can be pressed and has none shows a chevron. */
  aside?: ReactNode;
  isChosen?: boolean;
  onPress?(): void;
  testID?: string;
}

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

export function Row({ title, detail, icon, tone, tile, aside, isChosen, onPress, testID }: RowProps): ReactElement {
  const mark = isChosen === undefined ? tone !== "danger" && "chevron-right" : isChosen && "check";
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} size="small" /> : tile}
      <View className="flex-1">
        <Text variant="strong" tone={tone === "danger" ? tone : "ink"}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {aside ?? (onPress && mark && <Icon name={mark} tone={isChosen ? "brand" : "quiet"} />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touch isChosen={isChosen} onPress={onPress} testID={testID} className={ROW}>
      {content}
    </Touch>
  );
}

/** A read-only value beside its name. */
export function Fact({ label, value, testID }: { label: string; value: string; testID?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 px-4 py-3">
      <Text tone="quiet">{label}</Text>
      <Text selectable testID={testID} className="shrink">
        {value}
      </Text>
    </View>
  );
}
