import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRegion } from "../../hooks/useRegion";
import { formatPrice } from "../../lib/formatting";
import type { PlanOffer } from "../../services/billingService";
import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import RadioIcon from "../RadioIcon";
import Tag from "../Tag";
import TapTarget from "../TapTarget";
import Typography from "../Typography";

type PlanOptionProps = {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

const MONTHS_PER_YEAR = 12;

export default function PlanOption({ offer, isSelected, isDisabled, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const { colors, surfaceStyles } = useAppTheme();
  const { formatLocale } = useRegion();
  const { currencyCode, displayPrice, plan, price, trialDayCount } = offer;

  const name = t(`paywall.plans.${plan}.name`);
  const billedAmount = t(`paywall.plans.${plan}.price`, { price: displayPrice });
  const trialLabel =
    trialDayCount === null ? null : t("paywall.trialTag", { count: trialDayCount });

  return (
    <TapTarget
      role="radio"
      aria-label={[name, billedAmount, trialLabel].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected ? surfaceStyles.selected : surfaceStyles.normal]}
    >
      <RadioIcon isSelected={isSelected} />
      <View style={styles.text}>
        <View style={[styles.line, styles.nameLine]}>
          <Typography variant="label">{name}</Typography>
          {trialLabel !== null && (
            <Tag
              label={trialLabel}
              colorPair={{ backgroundColor: colors.accent, textColor: colors.onAccent }}
            />
          )}
        </View>
        <View style={styles.line}>
          <Typography variant="button">{billedAmount}</Typography>
          {plan === "annual" && (
            <Typography variant="caption" isMuted>
              {t("paywall.plans.monthly.price", {
                price: formatPrice(price / MONTHS_PER_YEAR, currencyCode, formatLocale),
              })}
            </Typography>
          )}
        </View>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  line: {
    alignItems: "baseline",
    columnGap: spacing.small,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  nameLine: { alignItems: "center", justifyContent: "space-between" },
});
