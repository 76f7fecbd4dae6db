export { HomeTaxHero } from "./components/home-tax-hero";
export { TaxFormScreen } from "./screens/tax-form-screen";
export { TaxResultScreen } from "./screens/tax-result-screen";
export { TaxBreakdownScreen } from "./screens/tax-breakdown-screen";
export { HraFormScreen } from "./screens/hra-form-screen";
export { HraResultScreen } from "./screens/hra-result-screen";
export { formatSectionName } from "./wording/labels";
