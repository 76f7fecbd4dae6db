import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";

import type { Services } from "@/core/services/services";
import { App } from "@/shell/app";

import { createBrowserServices } from "./browser/browser-services";
import { applyTextScale } from "./browser/text-scale";
import { getUrlSwitch } from "./browser/url-switch";
import { storeSampleFamily } from "./sample-family/store-sample-family";

const FEEDBACK_ADDRESS = "feedback@example.com";

const isBrowser = Platform.OS === "web";
const hasSampleFamily =
  process.env.EXPO_PUBLIC_SAMPLE_FAMILY === "1" || (isBrowser && getUrlSwitch("sample") !== null);

function createServices(): Services {
  if (isBrowser) {
    return createBrowserServices(FEEDBACK_ADDRESS);
  }
  // Required lazily, because the phone libraries log warnings when a browser imports them.
  const { createDeviceServices } = require("@/core/services/device/device-services");
  return createDeviceServices(FEEDBACK_ADDRESS);
}

const services = createServices();

if (isBrowser && getUrlSwitch("textScale") !== null) {
  applyTextScale(Number(getUrlSwitch("textScale")));
}

export function DevApp(): ReactElement | null {
  const [isStorageReady, setIsStorageReady] = useState(!hasSampleFamily);

  useEffect(() => {
    if (hasSampleFamily) {
      void storeSampleFamily(services.clock.getNow()).then(() => setIsStorageReady(true));
    }
  }, []);

  return isStorageReady ? <App services={services} /> : null;
}
