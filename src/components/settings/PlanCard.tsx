import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePurchase } from "../../hooks/usePurchase";
import { useQuota } from "../../hooks/useQuota";
import { useRegion } from "../../hooks/useRegion";
import { describePlanStatus } from "../../lib/planStatus";
import type { AppNavigation } from "../../navigation/routes";
import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Button from "../Button";
import Card from "../Card";
import LogoImage from "../illustrations/LogoImage";
import PurchaseNotice from "../paywall/PurchaseNotice";
import Typography from "../Typography";

export default function PlanCard() {
  const { t } = useTranslation();
  const { hasSpaceForIcons } = useAppTheme();
  const navigation = useNavigation<AppNavigation>();
  const { formatLocale } = useRegion();
  const { entitlement, freeChecksLeft, isUnlimited } = useQuota();
  const { operation, message, managePlan, restorePlan } = usePurchase();

  const { plan } = entitlement;
  const { title, detail } = describePlanStatus(
    { entitlement, freeChecksLeft, now: new Date(), locale: formatLocale },
    t,
  );

  return (
    <Card>
      <View accessible style={styles.summary}>
        {hasSpaceForIcons && <LogoImage size={52} borderRadius={radii.icon} />}
        <View style={styles.text}>
          <Typography variant="button">{title}</Typography>
          <Typography variant="caption" isMuted>
            {detail}
          </Typography>
        </View>
      </View>
      <View style={styles.actions}>
        {isUnlimited && plan !== "none" ? (
          <Button
            variant="tinted"
            label={t("settings.managePlan")}
            onPress={() => managePlan(plan)}
            style={styles.action}
          />
        ) : (
          <Button
            variant="tinted"
            label={t("settings.seePlans")}
            onPress={() => navigation.navigate("Paywall")}
            style={styles.action}
          />
        )}
        <Button
          variant="plain"
          label={t("paywall.restore")}
          isBusy={operation === "restore"}
          onPress={restorePlan}
          style={styles.action}
        />
      </View>
      {message !== undefined && <PurchaseNotice message={message} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", flexDirection: "row", gap: spacing.medium },
  text: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  action: { flexGrow: 1, maxWidth: "100%" },
});
