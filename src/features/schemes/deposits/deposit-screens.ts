import { createSchemeScreens } from "../create-scheme-screens";
import { nscDefinition } from "./nsc";

export const DEPOSIT_SCREENS = { NSC: createSchemeScreens(nscDefinition) };
