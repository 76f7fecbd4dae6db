import { createSchemeScreens } from "../create-scheme-screens";
import { fdDefinition } from "./fd/fd";
import { nscDefinition } from "./nsc";

export const DEPOSIT_SCREENS = {
  FD: createSchemeScreens(fdDefinition),
  NSC: createSchemeScreens(nscDefinition),
};
