// Shown when a notification or an open screen refers to a deleted project.
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { useAppNavigation } from "../../../navigation/routes";

export function MissingReelView() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Reel" layout="fill">
      <EmptyState icon="movie-remove-outline" title="This reel is gone" message="Its project was deleted.">
        <Button label="Open My projects" onPress={() => navigation.popTo("Tabs", { screen: "Projects" })} />
      </EmptyState>
    </Screen>
  );
}
