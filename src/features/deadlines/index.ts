export { DeadlinesScreen } from "./screens/deadlines-screen";
export { ReminderEffects } from "./components/reminder-effects";
