// Creates a run from a screenshot of any running app, or from typed figures.
import { useState } from "react";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { useScreenshotImport } from "../../../hooks/run-import/useScreenshotImport";
import { NewRunForm } from "../components/NewRunForm";

const PROMPTS = {
  initial: {
    icon: "cellphone-screenshot",
    title: "Choose a screenshot of your run",
    message: "Use one that shows the distance, time and pace. It’s read on your phone and never uploaded.",
  },
  failed: {
    icon: "alert-circle-outline",
    title: "Couldn’t read that picture",
    message: "Choose another screenshot, or type the figures in.",
  },
} as const;

export function ScreenshotImportScreen() {
  const { file, reading, pickFile, isPicking } = useScreenshotImport();
  const [isTypingIn, setIsTypingIn] = useState(false);

  if (reading.data || (isTypingIn && !reading.isLoading)) {
    return <NewRunForm key={file?.uri} file={file} reading={reading.data} onPickFile={pickFile} />;
  }
  return (
    <Screen title="Import screenshot" layout="fill">
      {reading.isLoading ? (
        <LoadingState message="Reading your screenshot…" />
      ) : (
        <EmptyState {...(reading.isError ? PROMPTS.failed : PROMPTS.initial)}>
          <Button label="Choose screenshot" icon="image-outline" isBusy={isPicking} onPress={pickFile} />
          <Button
            variant="secondary"
            label="Type it in"
            icon="keyboard-outline"
            onPress={() => setIsTypingIn(true)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
