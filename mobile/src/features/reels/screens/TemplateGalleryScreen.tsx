import { Screen } from "../../../components/Screen";

export function TemplateGalleryScreen() {
  return <Screen title="TemplateGallery">{null}</Screen>;
}
