import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createDeviceServices, deviceViews } from "@/services/device";
import type { Services } from "@/services/services";

const services: Services = { ...createDeviceServices(), appVersion: "development" };

registerRootComponent(() => createElement(App, { services, nativeViews: deviceViews }));
