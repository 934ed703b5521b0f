import { Screen } from "../../../components/Screen";

export function PreviewScreen() {
  return <Screen title="Preview">{null}</Screen>;
}
