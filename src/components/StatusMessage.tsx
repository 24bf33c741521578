import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import type { Tone } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { radii, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import IconBadge from "./IconBadge";
import Typography from "./Typography";

type StatusMessageProps = { icon: IconName; title: string; detail: string; tone?: Tone };

/** Fills a screen that is empty, blocked or has failed. */
export default function StatusMessage({
  icon,
  title,
  detail,
  tone = "primary",
}: StatusMessageProps) {
  const { colors, hasSpaceForFixedFooter, tints } = useAppTheme();
  const { backgroundColor, textColor } = tints[tone];
  const badgeSize = hasSpaceForFixedFooter ? 112 : 64;
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={[styles.ring, { backgroundColor, padding: badgeSize / 4 }]}>
        <IconBadge
          isRound
          icon={icon}
          size={badgeSize}
          colorPair={{ backgroundColor: colors.surface, textColor }}
        />
      </View>
      <Typography role="heading" variant="title" isCentered>
        {title}
      </Typography>
      <Typography isMuted isCentered>
        {detail}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.medium,
    justifyContent: "center",
    paddingVertical: spacing.medium,
  },
  ring: { borderRadius: radii.pill, marginBottom: spacing.small },
});
