import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { Provider } from "react-redux";

import { useServices } from "@/contexts/ServicesContext";
import { afterFrameOrOnLeaving } from "@/services/appPresence";
import { createLearnerData, type LearnerData } from "@/store/persistence";

const LearnerDataContext = createContext<LearnerData | null>(null);

/** The store exists at once, with defaults, so that a storage fault can be shown in the phone's language. */
export function LearnerDataProvider({ children }: PropsWithChildren) {
  const { storage, clock, locale, audio, reminders } = useServices();
  const [data] = useState(() =>
    createLearnerData({
      storage,
      clock,
      language: locale,
      clearElsewhere: () => [audio.files.clear(), reminders?.cancelAll()],
      afterFrame: afterFrameOrOnLeaving,
    }),
  );
  useEffect(() => {
    void data.open();
    return data.watch();
  }, [data]);
  return (
    <LearnerDataContext value={data}>
      <Provider store={data.store}>{children}</Provider>
    </LearnerDataContext>
  );
}

export function useLearnerData() {
  const data = use(LearnerDataContext);
  if (!data) throw new Error("LearnerDataProvider is missing above this component.");
  return data;
}
