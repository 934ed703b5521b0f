import { Screen } from "../../../components/Screen";

export function ReelEditorScreen() {
  return <Screen title="ReelEditor">{null}</Screen>;
}
