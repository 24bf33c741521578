import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DoneCheck } from "../../lib/check";
import { buildSpeechText } from "../../lib/resultText";
import { spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Card from "../Card";
import Tag from "../Tag";
import Typography from "../Typography";
import ReadAloudButton from "./ReadAloudButton";

type ExplanationCardProps = { check: DoneCheck };

export default function ExplanationCard({ check }: ExplanationCardProps) {
  const { t } = useTranslation();
  const { tints } = useAppTheme();
  const { confidence, explanation, isEmergency, scamType, verdict } = check;

  return (
    <Card>
      {/* A green banner would read as "all is well" to someone in danger. */}
      {isEmergency && verdict === "legit" && (
        <View style={styles.verdictRow}>
          <Tag label={t("verdict.legit")} colorPair={tints.neutral} />
          <Typography variant="bodyBold" isMuted>
            {t("result.confidence", { confidence })}
          </Typography>
        </View>
      )}
      {scamType !== null && scamType !== "other" && (
        <Tag label={t(`scamType.${scamType}`)} colorPair={tints[verdict]} />
      )}
      <Typography variant="explanation">{explanation}</Typography>
      <ReadAloudButton text={buildSpeechText(check, t)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  verdictRow: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.small,
    justifyContent: "space-between",
  },
});
