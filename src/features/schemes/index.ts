export { renderSchemeForm, renderSchemeResult } from "./scheme-screens";
