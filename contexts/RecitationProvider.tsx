import { createContext, use, useState, type PropsWithChildren } from "react";
import { useStore } from "react-redux";

import { useServices } from "@/contexts/ServicesContext";
import type { AppServices } from "@/services";
import { createRecitationSystem, type RecitationSystem } from "@/services/audio/recitationSystem";
import type { AppStore } from "@/store";
import { cacheTableOf } from "@/store/cacheTable";

const RecitationContext = createContext<(() => RecitationSystem) | null>(null);
const useTypedStore = useStore.withTypes<AppStore>();

function builtAtFirstUse({ audio, recitationSource, clock }: AppServices, store: AppStore) {
  let system: RecitationSystem | undefined;
  return () =>
    (system ??= createRecitationSystem({
      ...audio,
      source: recitationSource,
      clock,
      table: cacheTableOf(store),
    }));
}

/** Hands down the one player and its cache. None of their code runs at launch. */
export function RecitationProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const store = useTypedStore();
  const [getSystem] = useState(() => builtAtFirstUse(services, store));
  return <RecitationContext value={getSystem}>{children}</RecitationContext>;
}

export function useRecitationSystem() {
  const getSystem = use(RecitationContext);
  if (!getSystem) throw new Error("Recitation needs a RecitationProvider above it.");
  return getSystem();
}
