import { act, render, screen, within } from "@testing-library/react-native";
import { View } from "react-native";

import { App } from "@/app/App";
import type { IntercomPermission } from "@/services/intercomPermissions";

import { createTestContext } from "./context";
import { createFakeIntercomPermissions } from "./fakes/fakeIntercomPermissions";
import type { FakeRadioNetwork } from "./fakes/fakeRadioNetwork";
import { createPhone } from "./intercom";
import { fakeViews, flushUpdates, pressControl } from "./renderApp";

/** Starts one app instance on `network` for each rider, and opens its Intercom tab. */
export async function renderLobbies(
  network: FakeRadioNetwork,
  riderNames: string[],
  deniedPermissions: IntercomPermission[] = [],
) {
  const phones = await Promise.all(
    riderNames.map(async (riderName) => {
      const phone = createPhone(network, riderName);
      const services = {
        ...(await createTestContext({ settings: { riderName } })),
        intercom: phone.transport,
        intercomPermissions: createFakeIntercomPermissions(deniedPermissions),
      };
      return { ...phone, services };
    }),
  );

  // The instances share a root, because fireEvent ignores every root but the last one rendered.
  render(
    <View>
      {phones.map(({ name, services }) => (
        <View key={name} testID={name}>
          <App services={services} nativeViews={fakeViews} />
        </View>
      ))}
    </View>,
  );
  await flushUpdates();

  const lobbies = phones.map((phone) => ({
    ...phone,
    app: within(screen.getByTestId(phone.name)),
  }));
  for (const { app } of lobbies) await pressControl("Intercom", app);
  return lobbies;
}

export async function advanceNetwork(network: FakeRadioNetwork, durationMs: number) {
  act(() => network.advanceTime(durationMs));
  await flushUpdates();
}
