import { FREE_CHECK_LIMIT } from "@scamlight/contract";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import Button from "../components/Button";
import Card from "../components/Card";
import FreeChecksIllustration from "../components/illustrations/FreeChecksIllustration";
import LoadingIndicator from "../components/LoadingIndicator";
import OnboardingCard from "../components/onboarding/OnboardingCard";
import LegalLinks from "../components/paywall/LegalLinks";
import PurchaseNotice from "../components/paywall/PurchaseNotice";
import Typography from "../components/Typography";
import { usePlans } from "../hooks/usePlans";
import { usePurchase } from "../hooks/usePurchase";
import { useQuota } from "../hooks/useQuota";
import type { ScreenProps } from "../navigation/routes";
import { recordEvent } from "../store/analyticsStore";
import { useInstallStore } from "../store/installStore";

export default function TrialOfferScreen({ navigation }: ScreenProps<"TrialOffer">) {
  const { t } = useTranslation();
  const plans = usePlans();
  const { isUnlimited } = useQuota();
  const { operation, message, purchasePlan } = usePurchase();

  const trialOffer = plans.offers.find(
    ({ plan, trialDayCount }) => plan === "annual" && trialDayCount !== null,
  );
  const hasTrialButton = plans.status === "loading" || trialOffer !== undefined;

  function finishOnboarding(): void {
    recordEvent({ name: "onboarding_completed" });
    useInstallStore.getState().finishOnboarding(trialOffer !== undefined);
  }

  const handleAccessGranted = useEffectEvent(finishOnboarding);
  useEffect(() => {
    if (isUnlimited) {
      handleAccessGranted();
    }
  }, [isUnlimited]);

  function describeOffer(): string {
    if (trialOffer !== undefined) {
      return t("onboarding.trial.offer", {
        dayCount: trialOffer.trialDayCount,
        price: trialOffer.displayPrice,
      });
    }
    return plans.status === "failed"
      ? t("onboarding.trial.unavailable")
      : t("onboarding.trial.ineligible");
  }

  return (
    <OnboardingCard
      pageIndex={2}
      title={t("onboarding.trial.title", { checkCount: FREE_CHECK_LIMIT })}
      illustration={<FreeChecksIllustration />}
      // A notice takes its height from the illustration, so that the price stays in view.
      illustrationHeightRatio={message === undefined ? 0.225 : 0.125}
      onSwipeBack={navigation.goBack}
      notice={message !== undefined && <PurchaseNotice message={message} />}
      footer={
        <>
          {hasTrialButton && (
            <Button
              label={t("paywall.startTrial")}
              isDisabled={trialOffer === undefined}
              isBusy={operation === "purchase"}
              onPress={() => trialOffer !== undefined && purchasePlan(trialOffer)}
            />
          )}
          <Button
            variant={hasTrialButton ? "tinted" : "filled"}
            label={t("onboarding.trial.later")}
            onPress={finishOnboarding}
          />
          <LegalLinks />
        </>
      }
    >
      <Typography isMuted>{t("onboarding.trial.detail")}</Typography>
      {plans.status === "loading" ? (
        <Card>
          <LoadingIndicator label={t("paywall.loading")} />
        </Card>
      ) : (
        <Card title={t("onboarding.trial.offerTitle")}>
          <Typography>{describeOffer()}</Typography>
        </Card>
      )}
    </OnboardingCard>
  );
}
