// Makes a project's screen the only one above the tabs, so that Back returns to them.
import { StackActions } from "@react-navigation/native";
import { navigationRef } from "./routes";

export function openOverTabs(name: "JobStatus" | "Preview", projectId: string): void {
  navigationRef.dispatch(StackActions.popTo("Tabs"));
  navigationRef.dispatch(StackActions.push(name, { projectId }));
}
