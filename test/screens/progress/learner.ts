import { screen } from "@testing-library/react-native";

import { createStandInStorage } from "@/test/standIns/storage";
import { renderApp } from "@/test/support/renderApp";
import { type GivenTables, storedRows } from "@/test/support/storedData";
import { createTestServices } from "@/test/support/testServices";

/** Noon on Wednesday 10 March 2027, in the machine's zone. */
export const NOON = new Date(2027, 2, 10, 12).getTime();

/** Opens a link at the given time, for a learner who has these tables. */
export async function openWith(link: string, tables: GivenTables = {}, { now = NOON, locale = "en" } = {}) {
  jest.useFakeTimers({ now });
  const services = createTestServices({ locale, storage: createStandInStorage(tables) });
  const app = await renderApp(link, services);
  return Object.assign(app, { stored: (table) => storedRows(services.storage, table) });
}

export function expectFigures(figures: Record<string, number | string>) {
  for (const [name, value] of Object.entries(figures)) {
    expect(screen.getByTestId(`${name}-count`)).toHaveTextContent(new RegExp(`^${value}(\\s|$)`));
  }
}
