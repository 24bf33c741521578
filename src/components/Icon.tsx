import { Ionicons } from "@react-native-vector-icons/ionicons";

import type { IconName } from "../theme/icons";
import { useAppTheme } from "../theme/useAppTheme";

type IconProps = {
  name: IconName;
  color: string;
  size?: number;
  /** An icon that shows state stays when very large text leaves no space for the others. */
  isEssential?: boolean;
};

export default function Icon({ name, color, size = 24, isEssential = false }: IconProps) {
  const { hasSpaceForIcons, iconScale } = useAppTheme();

  if (!hasSpaceForIcons && !isEssential) {
    return null;
  }
  return <Ionicons aria-hidden name={name} color={color} size={size * iconScale} />;
}
