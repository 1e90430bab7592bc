import type { ReactElement } from "react";
import { View } from "react-native";

import { explain } from "@/lib/rules/refusal";
import { t } from "@/lib/strings";

import { Button } from "./ui/button";
import { EmptyState, Spinner } from "./ui/states";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  return (
    <EmptyState icon="error-outline" tone="danger" title={t("error.title")} body={explain(error)}>
      <Button label={t("action.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

/** Stands in for data that is not there: why it failed, or that it is on its way. */
export function Pending({ error, refetch }: { error: unknown; refetch(): void }): ReactElement {
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <View className="grow justify-center py-10">
      <Spinner />
    </View>
  );
}
