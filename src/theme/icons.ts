import type { IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { InputType, Verdict } from "@scamlight/contract";

export type IconName = IoniconsIconName;

export const verdictIcons: Record<Verdict, IconName> = {
  scam: "hand-left",
  suspicious: "warning",
  legit: "checkmark-circle",
};

export const inputTypeIcons: Record<InputType, IconName> = {
  screenshot: "image",
  photo: "camera",
  text: "chatbubble-ellipses",
  link: "link",
  describe: "mic",
};
