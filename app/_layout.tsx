import { Stack } from "expo-router";
import { use, useEffect } from "react";

import { CrashScreen } from "@/components/data/CrashScreen";
import { StorageGate } from "@/components/data/StorageGate";
import { KeyboardTracking } from "@/components/Keyboard";
import { ReminderKeeper } from "@/components/routine/ReminderKeeper";
import { ToastHost } from "@/components/ToastHost";
import { AppearanceProvider } from "@/contexts/AppearanceProvider";
import { LaunchContext } from "@/contexts/LaunchContext";
import { LearnerDataProvider } from "@/contexts/LearnerDataProvider";
import { RecitationProvider } from "@/contexts/RecitationProvider";
import { ToastProvider } from "@/contexts/ToastProvider";
import { useFontsSettled } from "@/hooks/useFontsSettled";
import { usePalette } from "@/hooks/usePalette";

// A screen that throws is replaced in place, with the navigator alive. The second boundary is for this layout.
export const unstable_settings = { screenErrorBoundary: CrashScreen };
export const ErrorBoundary = CrashScreen;

/** A slide would use up the first word's turn. */
const AT_ONCE = { animation: "none" } as const;

function Screens() {
  const backgroundColor = usePalette().page;
  const onLaunched = use(LaunchContext);
  useEffect(() => onLaunched(), [onLaunched]);
  return (
    <RecitationProvider>
      <Stack
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor },
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="session/recognition" options={AT_ONCE} />
        <Stack.Screen name="session/guided" options={AT_ONCE} />
        {/* Two of these would both move the one practice. */}
        <Stack.Screen name="today" dangerouslySingular options={AT_ONCE} />
      </Stack>
      <ToastHost />
      <ReminderKeeper />
    </RecitationProvider>
  );
}

export default function AppRoot() {
  const hasFonts = useFontsSettled();
  return (
    <LearnerDataProvider>
      <AppearanceProvider>
        <ToastProvider>
          <KeyboardTracking>
            {hasFonts && (
              <StorageGate>
                <Screens />
              </StorageGate>
            )}
          </KeyboardTracking>
        </ToastProvider>
      </AppearanceProvider>
    </LearnerDataProvider>
  );
}
