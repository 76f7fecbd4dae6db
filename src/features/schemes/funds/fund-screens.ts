import { createSchemeScreens } from "../create-scheme-screens";
import { elssDefinition } from "./elss";
import { lumpsumDefinition } from "./lumpsum";
import { sipDefinition } from "./sip";
import { swpDefinition } from "./swp";

export const FUND_SCREENS = {
  SIP: createSchemeScreens(sipDefinition),
  LUMPSUM: createSchemeScreens(lumpsumDefinition),
  SWP: createSchemeScreens(swpDefinition),
  ELSS: createSchemeScreens(elssDefinition),
};
