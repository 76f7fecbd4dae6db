import { createSchemeScreens } from "../create-scheme-screens";
import { fdDefinition } from "./fd/fd";
import { kvpDefinition } from "./kvp";
import { misDefinition } from "./mis";
import { nscDefinition } from "./nsc";
import { rdDefinition } from "./rd/rd";
import { savingsDefinition } from "./savings/savings";
import { ppfDefinition } from "./scheduled/ppf";
import { ssyDefinition } from "./scheduled/ssy";
import { scssDefinition } from "./scss";

export const DEPOSIT_SCREENS = {
  SAVINGS: createSchemeScreens(savingsDefinition),
  FD: createSchemeScreens(fdDefinition),
  RD: createSchemeScreens(rdDefinition),
  PPF: createSchemeScreens(ppfDefinition),
  SSY: createSchemeScreens(ssyDefinition),
  SCSS: createSchemeScreens(scssDefinition),
  MIS: createSchemeScreens(misDefinition),
  NSC: createSchemeScreens(nscDefinition),
  KVP: createSchemeScreens(kvpDefinition),
};
