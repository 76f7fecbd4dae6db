export { ProfileAvatar } from "./components/profile-avatar";
export { ProfileRow } from "./components/profile-row";
export { ProfileSwitcher } from "./components/profile-switcher";
export { ProfilesScreen } from "./screens/profiles-screen";
