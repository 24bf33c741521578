import { StyleSheet, View } from "react-native";

import type { ColorPair } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { radii, spacing } from "../theme/tokens";
import Icon from "./Icon";
import Typography from "./Typography";

type TagProps = { label: string; colorPair: ColorPair; icon?: IconName; iconColor?: string };

export default function Tag({ label, colorPair, icon, iconColor }: TagProps) {
  const { backgroundColor, textColor } = colorPair;

  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon !== undefined && <Icon name={icon} color={iconColor ?? textColor} size={18} />}
      <Typography variant="captionBold" color={textColor}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: "center",
    alignSelf: "flex-start",
    borderRadius: radii.card,
    flexDirection: "row",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: spacing.medium,
    paddingVertical: 5,
  },
});
