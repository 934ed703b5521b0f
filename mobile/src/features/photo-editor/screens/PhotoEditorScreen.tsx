import { Screen } from "../../../components/Screen";

export function PhotoEditorScreen() {
  return <Screen title="PhotoEditor">{null}</Screen>;
}
