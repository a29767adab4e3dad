import { createContext, use } from "react";

import type { AppServices } from "@/services";

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app must be started through launch().");
  return services;
}
