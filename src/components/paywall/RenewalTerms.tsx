import { useTranslation } from "react-i18next";

import { useRegion } from "../../hooks/useRegion";
import { addDays, formatDay } from "../../lib/formatting";
import type { PlanOffer } from "../../services/billingService";
import Typography from "../Typography";

type RenewalTermsProps = { offer: PlanOffer };

export default function RenewalTerms({ offer }: RenewalTermsProps) {
  const { t } = useTranslation();
  const { formatLocale } = useRegion();
  const now = new Date();
  const terms = { price: offer.displayPrice, period: t(`paywall.plans.${offer.plan}.period`) };

  return (
    <Typography variant="caption" isMuted>
      {offer.trialDayCount === null
        ? t("paywall.termsWithoutTrial", terms)
        : t("paywall.termsWithTrial", {
            ...terms,
            date: formatDay(addDays(now, offer.trialDayCount), now, formatLocale),
          })}
    </Typography>
  );
}
