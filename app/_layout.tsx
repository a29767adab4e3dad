import { Stack } from "expo-router";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Provider } from "react-redux";

import { KeyboardTracking } from "@/components/Keyboard";
import { ToastHost } from "@/components/ToastHost";
import { AppearanceProvider } from "@/contexts/AppearanceProvider";
import { RecitationProvider } from "@/contexts/RecitationProvider";
import { useServices } from "@/contexts/ServicesContext";
import { ToastProvider } from "@/contexts/ToastProvider";
import { useFontsSettled } from "@/hooks/useFontsSettled";
import { usePalette } from "@/hooks/usePalette";
import { createAppStore } from "@/store";

function Screens() {
  const backgroundColor = usePalette().page;
  const { quranText } = useServices();
  useEffect(() => {
    hide();
    void quranText.load();
  }, [quranText]);
  return (
    <RecitationProvider>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <ToastHost />
    </RecitationProvider>
  );
}

export default function AppRoot() {
  const { locale } = useServices();
  const [store] = useState(() => createAppStore(locale));
  const hasFonts = useFontsSettled();
  return (
    <Provider store={store}>
      <AppearanceProvider>
        <ToastProvider>
          <KeyboardTracking>{hasFonts && <Screens />}</KeyboardTracking>
        </ToastProvider>
      </AppearanceProvider>
    </Provider>
  );
}
