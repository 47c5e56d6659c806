import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import type { NativeViews } from "@/services/nativeViews";
import type { Services } from "@/services/services";

import { FakeDatePicker } from "./fakes/FakeDatePicker";
import { FakeMap } from "./fakes/FakeMap";
import { FakeQrScanner } from "./fakes/FakeQrScanner";

const CONTROL_ROLES = /^(button|radio|checkbox|switch|tab)$/;

export const fakeViews: NativeViews = {
  DatePicker: FakeDatePicker,
  MapView: FakeMap,
  QrScanner: FakeQrScanner,
};

/** Runs pending promises, zero-delay timers and the queries that they start. */
export async function flushUpdates() {
  for (let pass = 0; pass < 4; pass++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function renderApp(services: Services) {
  const app = render(<App services={services} nativeViews={fakeViews} />);
  await flushUpdates();
  return app;
}

/** Presses the control named `name`. With several, the last is the one in the topmost layer. */
export async function pressControl(name: string | RegExp, app = screen) {
  fireEvent.press((await app.findAllByRole(CONTROL_ROLES, { name })).at(-1));
  await flushUpdates();
}

/** Types into fields by label, in the order given. */
export async function fillFields(textsByLabel: Record<string, string>, app = screen) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await app.findByLabelText(label), text);
    await flushUpdates();
  }
}

export async function pickDate(controlName: string | RegExp, date: string) {
  await pressControl(controlName);
  await fillFields({ "Date picker": date });
}
