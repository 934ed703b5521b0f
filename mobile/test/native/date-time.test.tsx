// The date and time dialogs, on the callbacks of the community picker.
import { beforeEach, expect, jest, test } from "@jest/globals";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { AndroidDateTimeDialog } from "../../native/date-time/AndroidDateTimeDialog";
import { IosDateTimeDialog } from "../../native/date-time/IosDateTimeDialog";

jest.mock("../../src/components/Sheet", () => ({ Sheet: ({ children }: PropsWithChildren) => children }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const CHOSEN_VALUE = new Date(2027, 0, 2, 6, 30);
const props = {
  value: new Date(2027, 0, 3, 7),
  maximumDate: new Date(2027, 0, 3, 12),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const getAndroidDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test("iOS confirms the chosen value on Done", () => {
  render(<IosDateTimeDialog {...props} />);
  act(() => jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(EVENT, CHOSEN_VALUE));
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
});

test.each([
  ["the chosen time", CHOSEN_VALUE, CHOSEN_VALUE],
  ["maximumDate for a later time", new Date(2027, 0, 3, 23), props.maximumDate],
])("Android asks for a date and a time, and confirms %s", (_name, chosenValue, expectedValue) => {
  render(<AndroidDateTimeDialog {...props} />);
  for (const mode of ["date", "time"]) {
    expect(getAndroidDialog()?.mode).toBe(mode);
    getAndroidDialog()?.onValueChange?.(EVENT, chosenValue);
  }
  expect(props.onConfirm.mock.calls).toEqual([[expectedValue]]);
});

test("Android does not reopen the dialog when its parent renders", () => {
  render(<AndroidDateTimeDialog {...props} />);
  screen.rerender(<AndroidDateTimeDialog {...props} maximumDate={new Date()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
