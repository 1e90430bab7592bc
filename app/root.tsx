import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { CrashGuard } from "@/components/crash-guard";
import { LongJobCover, QuestionSheet } from "@/components/feedback-views";
import { ErrorState } from "@/components/load-states";
import type { Instance } from "@/hooks/core/instance";
import { AppContext } from "@/hooks/core/use-app";
import { useLifecycle } from "@/hooks/core/use-lifecycle";

import { Navigator } from "./navigator";

void SplashScreen.preventAutoHideAsync();

/** Apart from the navigator, which would otherwise render again with each change to a parking. */
function Lifecycle(): null {
  useLifecycle();
  return null;
}

function RunningApp(): ReactElement {
  return (
    <CrashGuard>
      <Navigator />
      <Lifecycle />
      <QuestionSheet />
      <LongJobCover />
    </CrashGuard>
  );
}

export function Root({ instance }: { instance: Instance }): ReactElement {
  const { started, error } = useStore(instance.state);
  useEffect(() => {
    if (started || error) SplashScreen.hide();
  }, [started, error]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <View className="flex-1 bg-page">
        <View className="w-full max-w-[640px] flex-1 self-center">
          {started ? (
            <QueryClientProvider client={started.queries}>
              <AppContext value={started.context}>
                <RunningApp />
              </AppContext>
            </QueryClientProvider>
          ) : (
            error !== undefined && <ErrorState error={error} onRetry={instance.retry} />
          )}
        </View>
      </View>
    </SafeAreaProvider>
  );
}
