import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import type { Tone } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { radii, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Icon from "./Icon";
import TapTarget from "./TapTarget";
import Typography from "./Typography";

type NoticeProps = {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Has a screen reader announce the notice when it appears. */
  isAlert?: boolean;
  /** Makes the notice a button that leads to another screen. */
  onPress?: () => void;
};

export default function Notice({
  icon,
  title,
  detail,
  tone = "primary",
  isAlert = false,
  onPress,
}: NoticeProps) {
  const { colors, tints } = useAppTheme();
  const { backgroundColor, textColor: accentColor } = tints[tone];
  const textColor = tone === "primary" ? colors.text : accentColor;
  const label = detail === undefined ? title : `${title}\n${detail}`;
  const style = [styles.container, { backgroundColor }];
  useAnnouncement(isAlert ? label : null);

  const content = (
    <>
      <Icon name={icon} color={accentColor} size={26} />
      <View style={styles.text}>
        <Typography variant={detail === undefined ? "label" : "bodyBold"} color={textColor}>
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" color={textColor}>
            {detail}
          </Typography>
        )}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible role={isAlert ? "alert" : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <TapTarget aria-label={label} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" color={accentColor} size={22} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    borderRadius: radii.control,
    flexDirection: "row",
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
