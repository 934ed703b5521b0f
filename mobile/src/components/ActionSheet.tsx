// A sheet that lists actions and closes when one is chosen.
import { View } from "react-native";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface SheetAction {
  icon: IconName;
  title: string;
  subtitle?: string;
  color?: "danger";
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} onPress={() => runAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}
