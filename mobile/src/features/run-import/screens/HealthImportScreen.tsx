import { Screen } from "../../../components/Screen";

export function HealthImportScreen() {
  return <Screen title="HealthImport">{null}</Screen>;
}
