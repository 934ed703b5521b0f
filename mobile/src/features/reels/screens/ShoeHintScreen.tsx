import { Screen } from "../../../components/Screen";

export function ShoeHintScreen() {
  return <Screen title="ShoeHint">{null}</Screen>;
}
