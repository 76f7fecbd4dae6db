export { ProfilesScreen } from "./screens/profiles-screen";
export { ProfileSwitcher } from "./components/profile-switcher";
