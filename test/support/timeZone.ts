import { runInThisContext } from "node:vm";

// Jest hands each test a copy of `process`, and Node re-reads the zone only from the real one.
const { env } = runInThisContext("process") as NodeJS.Process;
const machineZone = env.TZ;

/** Moves this process to a time zone until the end of the test. */
export function travelTo(zone: string): void {
  env.TZ = zone;
}

afterEach(() => {
  if (machineZone === undefined) delete env.TZ;
  else env.TZ = machineZone;
});
