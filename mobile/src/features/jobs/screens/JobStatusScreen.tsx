import { Screen } from "../../../components/Screen";

export function JobStatusScreen() {
  return <Screen title="JobStatus">{null}</Screen>;
}
