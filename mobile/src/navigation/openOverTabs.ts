// Makes a project's screen the only one above the tabs, so that Back returns to them.
import { CommonActions } from "@react-navigation/native";
import { navigationRef } from "./routes";

export function openOverTabs(name: "JobStatus" | "Preview", projectId: string): void {
  const state = navigationRef.getRootState();
  const tabRoutes = state.routes.slice(0, 1);
  navigationRef.dispatch(
    CommonActions.reset({ index: 1, routes: [...tabRoutes, { name, params: { projectId } }] }),
  );
}
