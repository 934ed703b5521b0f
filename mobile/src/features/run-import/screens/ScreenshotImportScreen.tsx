import { Screen } from "../../../components/Screen";

export function ScreenshotImportScreen() {
  return <Screen title="ScreenshotImport">{null}</Screen>;
}
