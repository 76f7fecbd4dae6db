export { MaturityReminderToggle } from "./components/maturity-reminder-toggle";
export { ReminderEffects } from "./components/reminder-effects";
export { DeadlinesScreen } from "./screens/deadlines-screen";
