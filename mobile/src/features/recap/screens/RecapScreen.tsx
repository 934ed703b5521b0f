import { Screen } from "../../../components/Screen";

export function RecapScreen() {
  return <Screen title="Recap">{null}</Screen>;
}
