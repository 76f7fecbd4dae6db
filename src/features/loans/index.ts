export { LoanFormScreen } from "./screens/loan-form-screen";
export { LoanResultScreen } from "./screens/loan-result-screen";
