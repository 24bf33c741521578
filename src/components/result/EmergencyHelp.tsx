import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRegion } from "../../hooks/useRegion";
import { spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import CallButton from "../CallButton";
import Typography from "../Typography";

export default function EmergencyHelp() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { contacts } = useRegion();

  return (
    <View style={styles.container}>
      <Typography role="heading" variant="title" color={colors.onHeader}>
        {t("emergency.title")}
      </Typography>
      <Typography color={colors.onHeader}>
        {contacts === null ? t("emergency.detailWithoutNumbers") : t("emergency.detail")}
      </Typography>
      {contacts !== null && (
        <>
          <CallButton variant="accent" phoneNumber={contacts.emergency.phoneNumber} />
          {contacts.ambulance !== undefined && (
            <CallButton
              variant="onHeader"
              icon="medkit"
              phoneNumber={contacts.ambulance.phoneNumber}
              label={t("emergency.ambulance", contacts.ambulance)}
            />
          )}
          <CallButton
            variant="onHeader"
            icon="heart"
            phoneNumber={contacts.crisisLine.phoneNumber}
            label={t("emergency.crisisLine", contacts.crisisLine)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.medium },
});
