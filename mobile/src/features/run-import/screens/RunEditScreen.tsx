import { Screen } from "../../../components/Screen";

export function RunEditScreen() {
  return <Screen title="RunEdit">{null}</Screen>;
}
