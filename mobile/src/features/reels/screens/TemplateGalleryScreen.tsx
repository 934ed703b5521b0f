// The Reels tab: every template, for the chosen run.
import { templateIdSchema, type TemplateId } from "@kilosnap/core/reels/templates";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { useOpenTemplate } from "../../../hooks/reels/useOpenTemplate";
import { useIsOnline } from "../../../hooks/useSystemState";
import { useAppNavigation, type TabParams } from "../../../navigation/routes";
import { useRun, useRuns } from "../../../store/runs.store";
import { spacing } from "../../../theme/tokens";
import { RunChooser } from "../components/RunChooser";
import { TemplateCard } from "../components/TemplateCard";

/** With less width than this per unit of font scale, a template's name does not fit half the screen. */
const MIN_TWO_COLUMN_WIDTH = 260;

export function TemplateGalleryScreen({ route, navigation: tab }: BottomTabScreenProps<TabParams, "Reels">) {
  const navigation = useAppNavigation();
  const openTemplate = useOpenTemplate();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const [latestRun] = useRuns();
  const run = useRun(route.params?.runId) ?? latestRun;

  function renderCard(templateId: TemplateId) {
    const params = { templateId, runId: run?.id };
    const isWide = templateId === "recap" || width / fontScale < MIN_TWO_COLUMN_WIDTH;
    return (
      <View key={templateId} style={[styles.cell, isWide && styles.wideCell]}>
        <TemplateCard
          templateId={templateId}
          run={run}
          isWide={isWide}
          onOpen={() => (templateId === "recap" ? navigation.navigate("Recap") : void openTemplate(params))}
          onOpenGuide={() => navigation.navigate("FilmingGuide", params)}
        />
      </View>
    );
  }

  return (
    <Screen
      title="Reels"
      actions={run && <RunChooser run={run} onChange={({ id }) => tab.setParams({ runId: id })} />}
    >
      {!isOnline && (
        <Notice
          icon="wifi-off"
          message="Making a reel needs a connection. You can still film with a guide, and edit drafts in My projects."
        />
      )}
      <View style={styles.grid}>{templateIdSchema.options.map(renderCard)}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cell: { width: "50%", padding: spacing.md / 2 },
  wideCell: { width: "100%" },
});
