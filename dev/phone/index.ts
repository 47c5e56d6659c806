import { App } from "@/app/App";
import { createDeviceServices, deviceViews } from "@/services/device";
import type { Services } from "@/services/services";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { fakeRoutePlanner } from "../fakeRoutePlanner";
import { sampleReceiptReader } from "../sample/receipts";

const services: Services = {
  ...createDeviceServices(),
  receiptReader: sampleReceiptReader,
  appVersion: "development",
  routePlanner: fakeRoutePlanner,
};

registerRootComponent(() => createElement(App, { services, nativeViews: deviceViews }));
