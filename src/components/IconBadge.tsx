import { StyleSheet, View } from "react-native";

import type { ColorPair } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { radii } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Icon from "./Icon";

type IconBadgeProps = { icon: IconName; colorPair: ColorPair; size?: number; isRound?: boolean };

const ICON_SIZE_RATIO = 0.56;

export default function IconBadge({ icon, colorPair, size = 52, isRound = false }: IconBadgeProps) {
  const { iconScale } = useAppTheme();
  const { backgroundColor, textColor } = colorPair;
  const borderRadius = isRound ? radii.pill : radii.icon;

  return (
    <View style={[styles.badge, { backgroundColor, borderRadius, height: size, width: size }]}>
      <Icon isEssential name={icon} color={textColor} size={(size * ICON_SIZE_RATIO) / iconScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
