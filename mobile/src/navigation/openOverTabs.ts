// Makes a project's screen the only one above the tabs, so that Back returns to them.
import { StackActions } from "@react-navigation/native";
import { navigationRef } from "./routes";

export function openOverTabs(name: "JobStatus" | "Preview" | "ReelEditor", projectId: string): void {
  const [, ...routesOverTabs] = navigationRef.getRootState()?.routes ?? [];
  const isAlreadyOpen =
    routesOverTabs.length === 1 &&
    routesOverTabs.some(({ name: routeName, params = {} }) => {
      return routeName === name && "projectId" in params && params.projectId === projectId;
    });
  if (isAlreadyOpen) return;

  navigationRef.dispatch(StackActions.popTo("Tabs"));
  navigationRef.dispatch(StackActions.push(name, { projectId }));
}
