import { fireEvent, screen } from "expo-router/testing-library";
import { Modal } from "react-native";

import { pass } from "@/test/support/renderApp";

export const textOf = (testID: string) => String(screen.getByTestId(testID).props.children).trim();

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

export async function tapWord() {
  fireEvent.press(screen.getByTestId("drill-word"));
  await pass();
}

/** As Android's Back does. */
export async function closeSheet() {
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await pass();
}

/** The word on screen in the middle of each of the next turns. */
export async function watchWords(count: number, turnMs: number) {
  const words = [];
  for (let turn = 0; turn < count; turn++) {
    await pass(turnMs / 2);
    words.push(textOf("drill-word"));
    await pass(turnMs / 2);
  }
  return words;
}
