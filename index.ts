import { registerRootComponent } from "expo";
import { createElement } from "react";

import { getConfiguredFeedbackAddress } from "@/core/services/device/build-settings";
import { createDeviceServices } from "@/core/services/device/device-services";
import { App } from "@/shell/app";

const services = createDeviceServices(getConfiguredFeedbackAddress());

registerRootComponent(() => createElement(App, { services }));
