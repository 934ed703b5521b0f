// Returns to Home once a flow is complete. As an effect, it runs after the discard guard has been lifted.
import { useEffect } from "react";
import { useAppNavigation } from "../../navigation/routes";

export function useReturnHome(isComplete: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isComplete) navigation.popTo("Tabs", { screen: "Home" });
  }, [navigation, isComplete]);
}
