import { Platform, TurboModuleRegistry } from "react-native";

type SourceCodeModule = { getConstants: () => { scriptURL: string } };

/** Returns the host that served the running bundle, where the dev API also listens. */
export function getDevHost(): string {
  if (Platform.OS === "web") {
    return window.location.hostname;
  }
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>("SourceCode").getConstants();
  return new URL(scriptURL).hostname;
}
