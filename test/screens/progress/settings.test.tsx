import { fireEvent, screen } from "@testing-library/react-native";

import { heavyLearner } from "@/dev/heavyLearner";
import { bundledText } from "@/test/support/bundledText";
import { wordDueAt } from "@/test/support/learnerRows";
import { press } from "@/test/screens/session/steps";
import { pass, renderApp, TAB_ROLE } from "@/test/support/renderApp";
import { MINUTE_MS } from "@/utils/localDate";
import { expectFigures, NOON, openWith } from "./learner";

const type = (text: string) => fireEvent.changeText(screen.getByLabelText(/^(Type|Saisissez)/), text);

async function expectFreshFigures() {
  await press("Progress", TAB_ROLE);
  expectFigures({ streak: 0, due: 0, saved: 0, session: 0, read: 0 });
}

test("a change of theme and language applies at once and survives a relaunch", async () => {
  const app = await openWith("/settings");
  expect(screen.getByText(/does not assess pronunciation or tajweed/)).toBeOnTheScreen();
  await press("Dark", "radio");
  await press("Français", "radio");
  expect(screen.getByText("Réglages")).toBeOnTheScreen();
  await pass(1000);
  app.unmount();
  await renderApp("/settings", app.services);
  expect(screen.getByRole("radio", { name: "Sombre" })).toBeChecked();
});

test("Reset leaves no key, file, reminder or figure, also after a relaunch", async () => {
  const tables = heavyLearner(bundledText, 0.1, NOON);
  const routine = { ...tables.routine[0], reminder: { on: true, hour: 19, minute: 0 } };
  const app = await openWith("/review", { ...tables, routine });
  const { storage, audio, reminders } = app.services;
  const kept = () => [
    [...storage.keyValues.values.keys()],
    [...storage.snapshots.values.keys()],
    [...audio.world.disk.keys()],
    reminders.phone.pending,
  ];
  for (const name of ["Show ayah", "Play recitation"]) await press(name);
  await pass(1000);
  await press("Back");
  await pass(MINUTE_MS);
  expect(kept()).not.toContainEqual([]);

  for (const name of ["Settings", "Reset all data"]) await press(name);
  type("RESE");
  expect(screen.getByRole("button", { name: "Reset" })).toBeDisabled();
  type("  reSet ");
  await press("Reset");
  await pass(MINUTE_MS);
  await expectFreshFigures();
  expect(kept().flat()).toEqual([]);

  app.unmount();
  await renderApp("/", app.services);
  await expectFreshFigures();
  expect(kept().flat()).toEqual([]);
});

test("a French phone starts with the French translation, and Reset asks for EFFACER", async () => {
  await openWith("/settings", {}, { locale: "fr" });
  expect(screen.getByLabelText("Traduction en français")).toBeChecked();
  expect(screen.getAllByRole("radio", { name: "Français", checked: true })).toHaveLength(2);
  await press("Effacer toutes les données");
  type("effacer");
  await press("Effacer");
  expect(screen.getByText("Toutes les données ont été effacées")).toBeOnTheScreen();
});

test("a Reset that cannot begin says so and keeps the data", async () => {
  const app = await openWith("/settings", { savedWords: [wordDueAt("1:2:0", NOON)] });
  app.services.storage.keyValues.before = () => {
    throw new Error("disk I/O error");
  };
  await press("Reset all data");
  type("RESET");
  await press("Reset");
  expect(screen.getByText(/your data was not erased/)).toBeOnTheScreen();
  expect(app.stored("savedWords")).toHaveLength(1);
});
