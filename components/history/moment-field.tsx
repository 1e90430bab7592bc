import type { ReactElement } from "react";
import { View } from "react-native";

import { Labelled } from "@/components/ui/field";
import { WhenInput } from "@/components/ui/when-input";
import type { WallTime } from "@/lib/rules/zoned-time";
import { t } from "@/lib/strings";

interface MomentProps {
  label: string;
  value: WallTime;
  error?: string;
  onChange(value: WallTime): void;
}

export function MomentField({ label, value, error, onChange }: MomentProps): ReactElement {
  return (
    <Labelled label={label} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {(["date", "time"] as const).map((mode) => (
          <WhenInput
            key={mode}
            mode={mode}
            label={t(`visit.${mode}Of`, { label })}
            value={value[mode]}
            onChange={(part) => onChange({ ...value, [mode]: part })}
          />
        ))}
      </View>
    </Labelled>
  );
}
