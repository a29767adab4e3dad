import { createStandInStorage } from "@/test/standIns/storage";
import { pass, renderApp } from "@/test/support/renderApp";
import { type GivenTables, storedRows } from "@/test/support/storedData";
import { createTestServices } from "@/test/support/testServices";

/** A Wednesday morning. */
export const MORNING = new Date(2027, 2, 10, 9).getTime();

export async function openAt(link: string, tables: GivenTables = {}, now = MORNING) {
  jest.useFakeTimers({ now });
  const services = createTestServices({ storage: createStandInStorage(tables) });
  const app = await renderApp(link, services);
  const rows = <Table extends keyof GivenTables>(table: Table) => storedRows(services.storage, table);
  return Object.assign(app, { rows, phone: services.reminders.phone });
}

/** A second at a time, so that each step is mounted when its turn comes. */
export async function passSeconds(seconds: number) {
  for (let second = 0; second < seconds; second++) await pass(1000);
}
