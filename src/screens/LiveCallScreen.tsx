import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BackButton from "../components/BackButton";
import BulletList from "../components/BulletList";
import CallButton from "../components/CallButton";
import Card from "../components/Card";
import ContentColumn from "../components/ContentColumn";
import CountryRow from "../components/CountryRow";
import HeaderPanel from "../components/HeaderPanel";
import IconBadge from "../components/IconBadge";
import ListGroup from "../components/ListGroup";
import ScreenContainer from "../components/ScreenContainer";
import StepNumber from "../components/StepNumber";
import Typography from "../components/Typography";
import { useRegion } from "../hooks/useRegion";
import { verdictColors } from "../theme/colors";
import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

export default function LiveCallScreen() {
  const { t } = useTranslation();
  const { tints } = useAppTheme();
  const { contacts } = useRegion();
  const { backgroundColor, textColor } = verdictColors.scam;

  return (
    <ScreenContainer
      headerColors={verdictColors.scam}
      navigationBar={<BackButton color={textColor} />}
      header={
        <HeaderPanel backgroundColor={backgroundColor}>
          <ContentColumn style={styles.header}>
            <View style={styles.titleRow}>
              <IconBadge
                isRound
                icon="call"
                size={64}
                colorPair={{ backgroundColor: textColor, textColor: backgroundColor }}
              />
              <Typography role="heading" variant="display" color={textColor}>
                {t("liveCall.title")}
              </Typography>
            </View>
            <Typography variant="button" color={textColor}>
              {t("liveCall.detail")}
            </Typography>
          </ContentColumn>
        </HeaderPanel>
      }
    >
      <Card title={t("liveCall.neverTitle")}>
        <BulletList
          items={t("liveCall.neverItems", { returnObjects: true })}
          renderBullet={() => <IconBadge isRound icon="close" size={30} colorPair={tints.scam} />}
        />
      </Card>
      <Card title={t("liveCall.callBackTitle")}>
        <BulletList
          items={t("liveCall.callBackSteps", { returnObjects: true })}
          renderBullet={(index) => <StepNumber index={index} />}
        />
        {contacts?.bankLine !== undefined && (
          <>
            <Typography isMuted>{t("recovery.bankLine", contacts.bankLine)}</Typography>
            <CallButton phoneNumber={contacts.bankLine.phoneNumber} />
          </>
        )}
      </Card>
      <Card title={t("liveCall.dangerTitle")}>
        <Typography>{t("liveCall.dangerDetail")}</Typography>
        {contacts !== null && (
          <CallButton variant="tinted" phoneNumber={contacts.emergency.phoneNumber} />
        )}
      </Card>
      <ListGroup>
        <CountryRow />
      </ListGroup>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingBottom: spacing.screen, paddingTop: spacing.tiny },
  titleRow: { alignItems: "center", flexDirection: "row", gap: 14 },
});
