import type { Channel, Verdict } from "@scamlight/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { verdictColors } from "../../theme/colors";
import { verdictIcons } from "../../theme/icons";
import { durationsMs, spacing } from "../../theme/tokens";
import IconBadge from "../IconBadge";
import Typography from "../Typography";
import ConfidenceBar from "./ConfidenceBar";

type VerdictBannerProps = { verdict: Verdict; confidence: number; channel: Channel };

/** The parent supplies the background, in verdictColors[verdict].backgroundColor. */
export default function VerdictBanner({ verdict, confidence, channel }: VerdictBannerProps) {
  const { t } = useTranslation();
  const { backgroundColor, textColor } = verdictColors[verdict];
  const verdictLabel = t(`verdict.${verdict}`);
  const confidenceLabel = t("result.confidence", { confidence });
  const advice =
    verdict === "scam" ? t(`result.scamAdvice.${channel}`) : t(`result.advice.${verdict}`);

  return (
    <Animated.View
      accessible
      role="heading"
      aria-label={`${verdictLabel}. ${confidenceLabel}. ${advice}`}
      entering={FadeIn.duration(durationsMs.enter)}
      style={styles.banner}
    >
      <View style={styles.verdictRow}>
        <IconBadge
          isRound
          size={64}
          icon={verdictIcons[verdict]}
          colorPair={{ backgroundColor: textColor, textColor: backgroundColor }}
        />
        <Typography variant="verdict" color={textColor}>
          {verdictLabel}
        </Typography>
      </View>
      <Typography variant="button" color={textColor}>
        {advice}
      </Typography>
      <View style={styles.confidenceRow}>
        <ConfidenceBar confidence={confidence} color={textColor} />
        <Typography variant="bodyBold" color={textColor}>
          {confidenceLabel}
        </Typography>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.medium },
  verdictRow: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: 14 },
  confidenceRow: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.medium,
  },
});
