// Shown by a template that cannot start before a run has been imported.
import { TEMPLATES, type TemplateId } from "@kilosnap/core/reels/templates";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { useAppNavigation } from "../../../navigation/routes";

export function RunRequiredState({ templateId }: { templateId: TemplateId }) {
  const navigation = useAppNavigation();
  const message = `${TEMPLATES[templateId].name} finds your clips by when you were running.`;
  return (
    <EmptyState icon="run-fast" title="Import a run first" message={message}>
      <Button label="Import from Health" onPress={() => navigation.replace("HealthImport")} />
      <Button
        variant="secondary"
        label="Import screenshot"
        onPress={() => navigation.replace("ScreenshotImport")}
      />
    </EmptyState>
  );
}
