// Route names and their parameters.
import type { TemplateId } from "@kilosnap/core/reels/templates";
import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Home: undefined;
  Reels: { runId: string } | undefined;
  Projects: undefined;
  Account: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
  Privacy: undefined;

  HealthImport: undefined;
  ScreenshotImport: undefined;
  RunEdit: { runId: string };

  PhotoPicker: { runId: string };
  PhotoEditor: { projectId: string };

  /** Resumes `projectId`, or starts a new reel. Opens reel and recap drafts alike. */
  ReelEditor: { projectId: string } | { templateId: TemplateId; runId?: string };
  /** A recording replaces the clip of `projectId`, or else starts a new draft. */
  FilmingGuide: { templateId: TemplateId; runId?: string; projectId?: string };
  Recorder: StackParams["FilmingGuide"];
  Recap: undefined;
  ShoeHint: { projectId: string };

  JobStatus: { projectId: string };
  Preview: { projectId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const navigationRef = createNavigationContainerRef<StackParams>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
