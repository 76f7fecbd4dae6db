export { GstScreen } from "./screens/gst-screen";
