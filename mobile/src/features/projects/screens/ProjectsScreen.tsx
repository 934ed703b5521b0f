// My projects: a grid of drafts and finished work, to resume, rename or delete.
import { useFocusEffect } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionSheet } from "../../../components/ActionSheet";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { StorageNotices } from "../../../components/StorageNotices";
import { getProjectScreenName } from "../../../navigation/project-screen";
import { useAppNavigation } from "../../../navigation/routes";
import type { Project } from "../../../store/project.types";
import { projectStore, useProjects } from "../../../store/projects.store";
import { spacing } from "../../../theme/tokens";
import { CARD_MARGIN, ProjectCard } from "../components/ProjectCard";
import { DeleteSheet, RenameSheet } from "../components/ProjectSheets";

/** In points. A card draws a whole overlay, so fewer are prepared off screen than by default. */
const DRAW_DISTANCE = 100;

interface OpenSheet {
  type: "actions" | "rename" | "delete";
  project: Project;
}

export function ProjectsScreen() {
  const navigation = useAppNavigation();
  const projects = useProjects();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));

  return (
    <Screen title="My projects" layout="fill">
      <View style={styles.notices}>
        <StorageNotices store={projectStore} noun="project" />
      </View>
      {projects.length === 0 ? (
        <EmptyState
          icon="view-grid-outline"
          title="No projects yet"
          message="Every photo and reel you start is saved here as you go."
        >
          <Button label="Choose a run" onPress={() => navigation.navigate("Tabs", { screen: "Home" })} />
        </EmptyState>
      ) : (
        <FlashList
          data={projects}
          numColumns={2}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(project) => project.id}
          renderItem={({ item: project }) => (
            <ProjectCard
              project={project}
              nowMs={nowMs}
              onOpen={() => navigation.navigate(getProjectScreenName(project), { projectId: project.id })}
              onShowActions={() => setSheet({ type: "actions", project })}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.grid}
        />
      )}
      {sheet?.type === "actions" && (
        <ActionSheet
          title={sheet.project.title}
          onClose={closeSheet}
          actions={[
            {
              icon: "pencil-outline",
              title: "Rename",
              onPress: () => setSheet({ ...sheet, type: "rename" }),
            },
            {
              icon: "trash-can-outline",
              title: "Delete",
              color: "danger",
              onPress: () => setSheet({ ...sheet, type: "delete" }),
            },
          ]}
        />
      )}
      {sheet?.type === "rename" && <RenameSheet project={sheet.project} onClose={closeSheet} />}
      {sheet?.type === "delete" && <DeleteSheet project={sheet.project} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  grid: { paddingHorizontal: spacing.lg - CARD_MARGIN, paddingBottom: spacing.md },
});
