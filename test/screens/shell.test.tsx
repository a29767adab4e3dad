import { fireEvent, screen } from "@testing-library/react-native";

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
