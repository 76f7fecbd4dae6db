export { HouseholdScreen } from "./screens/household-screen";
export { SavedAccountsLink } from "./components/saved-accounts-link";
export { ProfileTotalsHero } from "./components/profile-totals-hero";
export { AccountTodayCard } from "./components/account-today-card";
