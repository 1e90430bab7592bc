import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { CrashGuard } from "@/components/crash-guard";
import { LongJobCover, QuestionSheet } from "@/components/feedback-views";
import { ErrorState } from "@/components/load-states";
import { AppContext } from "@/hooks/core/use-app";
import { useLifecycle } from "@/hooks/core/use-lifecycle";
import { useStartup } from "@/hooks/core/use-startup";

import { Navigator } from "./navigator";

void SplashScreen.preventAutoHideAsync();

function RunningApp(): ReactElement {
  useLifecycle();
  return (
    <CrashGuard>
      <Navigator />
      <QuestionSheet />
      <LongJobCover />
    </CrashGuard>
  );
}

export function Root(): ReactElement {
  const { started, error, retry } = useStartup();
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
            error !== undefined && <ErrorState error={error} onRetry={retry} />
          )}
        </View>
      </View>
    </SafeAreaProvider>
  );
}
