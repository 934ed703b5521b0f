// Opens a template's editor. A guest signs in first and then arrives there.
import { useAppNavigation, type StackParams } from "../../navigation/routes";
import { requireSignIn } from "../../services/auth/sign-in-gate.service";

export function useOpenTemplate(): (params: StackParams["ReelEditor"]) => Promise<void> {
  const navigation = useAppNavigation();
  return async (params) => {
    if (await requireSignIn()) navigation.navigate("ReelEditor", params);
  };
}
