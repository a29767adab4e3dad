import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createQuranText } from "@/services/quranText";
import { MORNING, openAt } from "@/test/screens/routine/learner";
import { press } from "@/test/screens/session/steps";
import { bundledText } from "@/test/support/bundledText";
import { wordDueAt } from "@/test/support/learnerRows";
import { pass, renderApp } from "@/test/support/renderApp";
import { createTestServices } from "@/test/support/testServices";

test("opening another ayah keeps the earlier place on offer, and Continue shows the ayah opened", async () => {
  const app = await openAt("/reader/2?ayah=50");
  await press("Back");
  await act(async () => router.push("/reader/2?ayah=200"));
  await press("Back");
  expect(screen.getByTestId("continue")).toHaveTextContent(/2:200/);

  await press(/2:200/);
  await press("Continue from 2:50");
  expect(screen.queryByText(/Continue from/)).toBeNull();
  expect(app.rows("positions")).toMatchObject([{ mode: "reader", surah: 2, ayah: 50 }]);
});

test("a double tap on Unsave keeps the word's schedule", async () => {
  const savedWords = [{ ...wordDueAt("1:1:0", MORNING), intervalDays: 30, reps: 5 }];
  const app = await openAt("/session/recognition?source=surah:1", { savedWords });
  for (const name of ["Pause", "Word Lens", "Unsave", "Save"]) await press(name);
  expect(app.rows("savedWords")).toEqual(savedWords);
});

test("Enter waits for the text, and so takes no word for a misspelt surah", async () => {
  let deliver = () => {};
  const read = () => new Promise((resolve) => (deliver = () => resolve(bundledText.ayahs)));
  const services = createTestServices();
  const app = await renderApp("/", services);
  services.quranText = createQuranText(read);
  await act(async () => router.navigate("/read"));

  fireEvent.changeText(screen.getByTestId("search"), "fire");
  fireEvent(screen.getByTestId("search"), "submitEditing");
  await pass();
  expect(app.getPathname()).toBe("/read");
  await act(async () => deliver());
  await pass();
  expect(app.getPathname()).toBe("/reader/2");
});
