import { fireEvent, render, screen } from "@testing-library/react-native";

import { Tappable } from "@/components/Tappable";

let time = 0;

function tap(name: string, { after = 1000, x = 100 } = {}) {
  time += after;
  fireEvent.press(screen.getByRole("button", { name }), {
    currentTarget: name,
    nativeEvent: { pageX: x, pageY: 700, timestamp: time },
    preventDefault() {},
  });
}

test.each([
  ["another control, at once and on the same spot", 1, "Pause", { after: 150, x: 105 }],
  ["another control, later", 2, "Pause", { after: 500 }],
  ["another control, elsewhere", 2, "Pause", { after: 150, x: 150 }],
  ["the same control", 2, "Start", { after: 150 }],
])("a second tap on %s makes %i in all", (_, presses, name, second) => {
  const onPress = jest.fn();
  render(
    <>
      <Tappable aria-label="Start" onPress={onPress} />
      <Tappable aria-label="Pause" onPress={onPress} />
    </>,
  );
  tap("Start");
  tap(name, second);
  expect(onPress).toHaveBeenCalledTimes(presses);
});
