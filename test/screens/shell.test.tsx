import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pass, renderApp, TAB_ROLE } from "@/test/support/renderApp";
import { createTestServices } from "@/test/support/testServices";

test("an unknown link says so and leads Home", async () => {
  const app = await renderApp("/nowhere");
  expect(screen.getByText("Nothing is at this link")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Go to Home" }));
  await pass();
  expect(app.getPathname()).toBe("/");
});

test("a French phone starts in French", async () => {
  await renderApp("/", createTestServices({ locale: "fr" }));
  expect(screen.getByRole(TAB_ROLE, { name: "Accueil", selected: true })).toBeOnTheScreen();
});

test("a swipe back is off only while it would drop a timed reading", async () => {
  const canSwipeBack = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1).props.gestureEnabled !== false;
  await renderApp("/routine/pace");
  fireEvent.press(screen.getByRole("button", { name: "Begin reading" }));
  await pass();
  expect(canSwipeBack()).toBe(false);
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await pass();
  expect(canSwipeBack()).toBe(Platform.OS === "ios");
});
