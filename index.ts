import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createDeviceServices, deviceViews } from "@/services/device";

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, nativeViews: deviceViews }));
