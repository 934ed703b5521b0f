// Development entry: runs the real app in a browser, with stand-ins for the phone's parts.
import "./panel/panel.css";
import { registerRootComponent } from "expo";
import { DevelopmentApp } from "./DevelopmentApp";
import { mountDeviceFrame, needsDeviceFrame } from "./panel/device-frame";

if (needsDeviceFrame()) {
  mountDeviceFrame();
} else {
  registerRootComponent(DevelopmentApp);
}
