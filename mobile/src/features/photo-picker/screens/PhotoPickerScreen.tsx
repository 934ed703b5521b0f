import { Screen } from "../../../components/Screen";

export function PhotoPickerScreen() {
  return <Screen title="PhotoPicker">{null}</Screen>;
}
