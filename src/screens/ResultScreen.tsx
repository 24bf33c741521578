import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BackButton from "../components/BackButton";
import BulletList from "../components/BulletList";
import Button from "../components/Button";
import Card from "../components/Card";
import DeleteCheckButton from "../components/DeleteCheckButton";
import HelpBanner from "../components/HelpBanner";
import IconBadge from "../components/IconBadge";
import Notice from "../components/Notice";
import CheckedContentCard from "../components/result/CheckedContentCard";
import ExplanationCard from "../components/result/ExplanationCard";
import LinkCard from "../components/result/LinkCard";
import ReportingCard from "../components/result/ReportingCard";
import ResultHeader from "../components/result/ResultHeader";
import StaggeredEntrance from "../components/result/StaggeredEntrance";
import VerdictBanner from "../components/result/VerdictBanner";
import ScreenContainer from "../components/ScreenContainer";
import StepNumber from "../components/StepNumber";
import Typography from "../components/Typography";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useCheck } from "../hooks/useCheck";
import { useRegion } from "../hooks/useRegion";
import { useServices } from "../hooks/useServices";
import { buildShareText, buildVerdictSummary } from "../lib/resultText";
import type { ScreenProps } from "../navigation/routes";
import { verdictColors } from "../theme/colors";
import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

export default function ResultScreen({ navigation, route }: ScreenProps<"Result">) {
  const { checkId, fresh } = route.params;
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { system } = useServices();
  const { contacts } = useRegion();
  const check = useCheck(checkId, "done");
  useAnnouncement(buildVerdictSummary(check, t));

  const { channel, isEmergency, links, nextSteps, redFlags, verdict } = check;
  const isFlagged = verdict !== "legit";
  const headerColors = isEmergency ? theme.headerColors : verdictColors[verdict];
  const flagColors = theme.tints[verdict === "scam" ? "scam" : "suspicious"];

  return (
    <ScreenContainer
      headerColors={headerColors}
      navigationBar={
        <BackButton
          label={fresh === undefined ? t("history.title") : t("common.home")}
          color={headerColors.textColor}
        />
      }
      header={<ResultHeader check={check} backgroundColor={headerColors.backgroundColor} />}
    >
      {fresh?.isSaved === false && (
        <Notice
          tone="suspicious"
          icon="alert-circle"
          title={t("result.notSaved.title")}
          detail={t("result.notSaved.detail")}
        />
      )}
      <StaggeredEntrance>
        {isEmergency && isFlagged && (
          <Card style={{ backgroundColor: verdictColors[verdict].backgroundColor }}>
            <VerdictBanner {...check} />
          </Card>
        )}
        <ExplanationCard check={check} />
        {links.length > 0 && <LinkCard links={links} verdict={verdict} />}
        {redFlags.length > 0 && (
          <Card title={t("result.redFlags")}>
            <BulletList
              items={redFlags}
              renderBullet={() => (
                <IconBadge isRound icon="flag" size={30} colorPair={flagColors} />
              )}
            />
          </Card>
        )}
        <Card title={t("result.nextSteps")}>
          <BulletList items={nextSteps} renderBullet={(index) => <StepNumber index={index} />} />
        </Card>
        {isFlagged && <HelpBanner wording="afterWarning" />}
        <CheckedContentCard check={check} checkedText={fresh?.checkedText ?? null} />
        {isFlagged && contacts !== null && <ReportingCard contacts={contacts} channel={channel} />}
        <View style={styles.actions}>
          <Typography variant="caption" isMuted isCentered>
            {t("result.disclaimer")}
          </Typography>
          <Button label={t("result.checkAnother")} onPress={() => navigation.popTo("Home")} />
          <Button
            variant="tinted"
            icon="share-outline"
            label={t("result.share")}
            onPress={() => system.shareText(buildShareText(check, t))}
          />
          <DeleteCheckButton check={check} />
        </View>
      </StaggeredEntrance>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.medium },
});
