import { useNavigation } from "@react-navigation/native";
import { isCheckAllowed, type InputType } from "@scamlight/contract";

import { INPUT_ROUTES, type AppNavigation } from "../navigation/routes";
import { useQuotaStore } from "../store/quotaStore";

/** Returns a function that opens an input screen, or the Paywall first if no check is left. */
export function useOpenInput(): (inputType: InputType) => void {
  const navigation = useNavigation<AppNavigation>();

  return (inputType) => {
    if (isCheckAllowed(useQuotaStore.getState(), new Date())) {
      navigation.navigate(INPUT_ROUTES[inputType]);
    } else {
      navigation.navigate("Paywall", { pendingInputType: inputType });
    }
  };
}
