export { LearnScreen } from "./screens/learn-screen";
export { GuideScreen } from "./screens/guide-screen";
