import { StyleSheet, View } from "react-native";

import type { Check } from "../../lib/check";
import { verdictIcons } from "../../theme/icons";
import { spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import IconBadge from "../IconBadge";
import Thumbnail from "../Thumbnail";
import Typography from "../Typography";

type HistoryRowContentProps = {
  check: Check;
  title: string;
  details: string;
  snippet: string;
  retryHint: string | null;
};

export default function HistoryRowContent({
  check,
  title,
  details,
  snippet,
  retryHint,
}: HistoryRowContentProps) {
  const { colors, hasSpaceForIcons, isSingleColumn, tints } = useAppTheme();
  const tint = check.status === "done" ? tints[check.verdict] : tints.neutral;
  const badge = (
    <IconBadge
      icon={check.status === "done" ? verdictIcons[check.verdict] : "refresh"}
      colorPair={tint}
    />
  );

  return (
    <View style={styles.row}>
      {hasSpaceForIcons &&
        (check.thumbnailPath === null ? (
          badge
        ) : (
          <Thumbnail path={check.thumbnailPath} size={52} fallback={badge} />
        ))}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography
            variant="button"
            color={check.status === "done" ? tint.textColor : colors.text}
          >
            {title}
          </Typography>
          <Typography variant="caption" isMuted>
            {details}
          </Typography>
        </View>
        {/* At large text sizes, two lines hold too few words to identify the check. */}
        <Typography
          variant={check.inputType === "link" ? "linkCaption" : "body"}
          numberOfLines={isSingleColumn ? undefined : 2}
        >
          {snippet}
        </Typography>
        {retryHint !== null && (
          <Typography variant="bodyBold" color={colors.primary}>
            {retryHint}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.medium },
  text: { flex: 1 },
  titleRow: {
    alignItems: "center",
    columnGap: spacing.small,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
