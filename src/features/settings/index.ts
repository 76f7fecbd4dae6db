export { MoreScreen } from "./screens/more-screen";
export { SchemeRatesScreen } from "./screens/scheme-rates-screen";
export { AppearanceScreen } from "./screens/appearance-screen";
export { AboutScreen } from "./screens/about-screen";
