import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { press } from "@/test/screens/session/steps";
import { pass, setAppState } from "@/test/support/renderApp";
import { formatWordPlace } from "@/utils/quran/words";

import { MORNING, openAt, passSeconds } from "./learner";

const AT_EIGHT = { routine: { reminder: { on: true, hour: 20, minute: 0 } } };
const REFUSAL = "Notifications are off for Mahir";

async function toggle() {
  await press("Daily reminder", "switch");
  await pass(1000);
}

async function pickTime(time: Date) {
  if (Platform.OS === "android") {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ onValueChange }) => onValueChange({}, time));
    await press(/^Time/);
  } else fireEvent(screen.getByTestId("time-picker"), "valueChange", {}, time);
  await pass();
}

test("the reminder is off at first, asks only when turned on, and follows its time", async () => {
  const { phone } = await openAt("/settings");
  await pass(1000);
  expect(phone).toMatchObject({ timesAsked: 0, pending: [] });

  await toggle();
  expect(phone.timesAsked).toBe(1);
  expect(phone.pending[0]).toBe(new Date(MORNING).setHours(20));
  await pickTime(new Date(2027, 2, 10, 6, 45));
  expect(phone.pending[0]).toBe(new Date(2027, 2, 11, 6, 45).getTime());

  await toggle();
  expect(phone.pending).toEqual([]);
});

test("a refusal says what to do, and the reminder comes on once that is done", async () => {
  const { phone } = await openAt("/settings");
  phone.grantsWhenAsked = false;
  await toggle();
  expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
  expect(screen.getByText(REFUSAL)).toBeOnTheScreen();

  await press("Open phone settings");
  expect(phone.timesSettingsOpened).toBe(1);
  await setAppState("background");
  phone.permitted = true;
  await setAppState("active");
  await pass(1000);
  expect(screen.queryByText(REFUSAL)).toBeNull();
  expect(phone.pending).toHaveLength(30);
});

test("a reminder that is on without permission says so, and does not ask by itself", async () => {
  const { phone } = await openAt("/settings", AT_EIGHT);
  await pass(1000);
  expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  expect(phone.timesAsked).toBe(0);
});

test("a tap opens today's practice, and practising drops today's reminder", async () => {
  const { phone } = await openAt("/", AT_EIGHT);
  await pass(1000);
  expect(phone.pending[0]).toBe(new Date(2027, 2, 10, 20).getTime());
  await act(async () => phone.tap());
  expect(screen.getByTestId("drill-word")).toBeOnTheScreen();
  await passSeconds(6);
  expect(phone.pending[0]).toBe(new Date(2027, 2, 11, 20).getTime());
});

test.each([
  ["its drill", 3, "114:1"],
  ["its Summary", 22, "1:1"],
])("a tap begins today's practice when yesterday's was left on %s", async (_, seconds, place) => {
  const { phone, rows } = await openAt("/today", {
    routine: { ...AT_EIGHT.routine, nextPlace: { surah: 114, ayah: 1 } },
  });
  await passSeconds(seconds);
  await setAppState("background");
  jest.setSystemTime(new Date(2027, 2, 11, 20));
  await setAppState("active");
  await act(async () => phone.tap());
  await pass();
  expect(screen.getAllByTestId("drill-word", { includeHiddenElements: true })).toHaveLength(1);
  const [{ practice }] = rows("routine");
  expect([practice.date, formatWordPlace(practice.place)]).toEqual(["2027-03-11", `${place}:0`]);
});

test("Reset clears the routine and its reminders", async () => {
  const { phone, rows } = await openAt("/settings", {
    ...AT_EIGHT,
    readingWeeks: [{ monday: "2027-03-08", words: 54, ms: 90_000 }],
  });
  await pass(1000);
  expect(phone.pending).toHaveLength(30);
  await press(/Reset all data/);
  fireEvent.changeText(screen.getByLabelText("Type RESET to confirm"), "RESET");
  await press("Reset");
  await pass(1000);
  expect([...phone.pending, ...rows("routine"), ...rows("readingWeeks")]).toEqual([]);
});
