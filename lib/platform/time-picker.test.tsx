import "@/lib/i18n";
import DateTimePicker from "@react-native-community/datetimepicker";
import { PortalHost } from "@rn-primitives/portal";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import km from "@/locales/km.json";
import { SystemTimePicker } from "./time-picker";

jest.mock("@react-native-community/datetimepicker", () => () => null);

test("the picked time is confirmed as HH:mm", () => {
  const onConfirm = jest.fn();
  render(
    <>
      <SystemTimePicker time="20:00" onConfirm={onConfirm} onDismiss={jest.fn()} />
      <PortalHost />
    </>,
  );
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date(2027, 0, 8, 7, 5));
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: km.common.save }));
  expect(onConfirm.mock.calls).toEqual([["07:05"]]);
});
