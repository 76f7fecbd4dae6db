export type { CalculationDescription } from "./calculation-description";
export { ResultActions } from "./components/result-actions";
export { useRouteProfile, useSavedInput } from "./hooks/use-route-account";
export { CalculatorFormScreen } from "./screens/calculator-form-screen";
export { CalculatorResultScreen } from "./screens/calculator-result-screen";
export { SavedScreen } from "./screens/saved-screen";
export { UnreadableRecordsNotice } from "./components/unreadable-records-notice";
