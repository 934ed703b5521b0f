// The root stack. It only names screens.
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PrivacyScreen } from "../features/account/screens/PrivacyScreen";
import { SignInScreen } from "../features/auth/screens/SignInScreen";
import { FilmingGuideScreen } from "../features/filming/screens/FilmingGuideScreen";
import { RecorderScreen } from "../features/filming/screens/RecorderScreen";
import { JobStatusScreen } from "../features/jobs/screens/JobStatusScreen";
import { PreviewScreen } from "../features/jobs/screens/PreviewScreen";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { PhotoEditorScreen } from "../features/photo-editor/screens/PhotoEditorScreen";
import { PhotoPickerScreen } from "../features/photo-picker/screens/PhotoPickerScreen";
import { RecapScreen } from "../features/recap/screens/RecapScreen";
import { ReelEditorScreen } from "../features/reels/screens/ReelEditorScreen";
import { ShoeHintScreen } from "../features/reels/screens/ShoeHintScreen";
import { HealthImportScreen } from "../features/run-import/screens/HealthImportScreen";
import { RunEditScreen } from "../features/run-import/screens/RunEditScreen";
import { ScreenshotImportScreen } from "../features/run-import/screens/ScreenshotImportScreen";
import { useSetting } from "../store/settings.store";
import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const hasCompletedOnboarding = useSetting("hasCompletedOnboarding");
  return (
    // A full-screen back swipe would compete with dragging an overlay or a trim handle.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="HealthImport" component={HealthImportScreen} />
          <Stack.Screen name="ScreenshotImport" component={ScreenshotImportScreen} />
          <Stack.Screen name="RunEdit" component={RunEditScreen} />
          <Stack.Screen name="PhotoPicker" component={PhotoPickerScreen} />
          <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} />
          <Stack.Screen name="ReelEditor" component={ReelEditorScreen} />
          <Stack.Screen name="FilmingGuide" component={FilmingGuideScreen} />
          <Stack.Screen name="Recorder" component={RecorderScreen} />
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="ShoeHint" component={ShoeHintScreen} />
          <Stack.Screen name="JobStatus" component={JobStatusScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
