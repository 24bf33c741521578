import type { PaidPlan } from "@scamlight/contract";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../components/Button";
import Card from "../components/Card";
import CheckmarkList from "../components/CheckmarkList";
import HelpButton from "../components/HelpButton";
import LighthouseHeader from "../components/LighthouseHeader";
import LoadingIndicator from "../components/LoadingIndicator";
import LegalLinks from "../components/paywall/LegalLinks";
import PlanOption from "../components/paywall/PlanOption";
import PurchaseNotice from "../components/paywall/PurchaseNotice";
import RenewalTerms from "../components/paywall/RenewalTerms";
import ScreenContainer from "../components/ScreenContainer";
import StatusMessage from "../components/StatusMessage";
import TextButton from "../components/TextButton";
import Typography from "../components/Typography";
import { usePlans } from "../hooks/usePlans";
import { usePurchase } from "../hooks/usePurchase";
import { useQuota } from "../hooks/useQuota";
import { INPUT_ROUTES, type ScreenProps } from "../navigation/routes";
import { recordEvent } from "../store/analyticsStore";
import { useAppTheme } from "../theme/useAppTheme";

export default function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const { t } = useTranslation();
  const { headerColors } = useAppTheme();
  const isFocused = useIsFocused();
  const plans = usePlans();
  const { isUnlimited } = useQuota();
  const { operation, message, purchasePlan, restorePlan } = usePurchase();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>("annual");

  const selectedOffer = plans.offers.find(({ plan }) => plan === selectedPlan) ?? plans.offers[0];
  const isBusy = operation !== undefined;
  const isPurchaseOutstanding = message === "pending" || message === "unconfirmed";

  function continueToInput(): void {
    if (route.params === undefined) {
      navigation.goBack();
    } else {
      navigation.replace(INPUT_ROUTES[route.params.pendingInputType]);
    }
  }

  // Access can also arrive later, when a pending purchase is approved or reaches the server.
  const shouldContinue = isUnlimited && isFocused && !isBusy && message !== "restored";
  const handleAccessGranted = useEffectEvent(continueToInput);
  useEffect(() => {
    if (shouldContinue) {
      handleAccessGranted();
    }
  }, [shouldContinue]);

  useEffect(() => recordEvent({ name: "paywall_viewed" }), []);

  if (message === "restored") {
    return (
      <ScreenContainer footer={<Button label={t("common.continue")} onPress={continueToInput} />}>
        <StatusMessage
          tone="legit"
          icon="shield-checkmark"
          title={t("purchase.restored.title")}
          detail={t("purchase.restored.detail")}
        />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      headerColors={headerColors}
      navigationBar={
        <>
          <TextButton
            label={t("common.close")}
            color={headerColors.textColor}
            onPress={navigation.goBack}
          />
          <TextButton
            label={operation === "restore" ? t("paywall.restoring") : t("paywall.restore")}
            color={headerColors.textColor}
            isDisabled={isBusy}
            onPress={restorePlan}
          />
        </>
      }
      header={
        <LighthouseHeader illustrationHeight={140}>
          <Typography role="heading" variant="display" color={headerColors.textColor}>
            {t("paywall.title")}
          </Typography>
        </LighthouseHeader>
      }
      notice={message !== undefined && <PurchaseNotice message={message} />}
      footer={
        <>
          {plans.status === "failed" ? (
            <Button icon="refresh" label={t("common.retry")} onPress={plans.retry} />
          ) : (
            <Button
              label={
                selectedOffer?.trialDayCount ? t("paywall.startTrial") : t("paywall.subscribe")
              }
              isDisabled={
                selectedOffer === undefined || operation === "restore" || isPurchaseOutstanding
              }
              isBusy={operation === "purchase"}
              onPress={() => selectedOffer !== undefined && purchasePlan(selectedOffer)}
            />
          )}
          <LegalLinks>
            <HelpButton />
          </LegalLinks>
        </>
      }
    >
      {message === undefined && (
        <CheckmarkList items={t("paywall.benefits", { returnObjects: true })} />
      )}
      {plans.status === "loading" && (
        <Card>
          <LoadingIndicator label={t("paywall.loading")} />
        </Card>
      )}
      {plans.status === "failed" && message === undefined && (
        <PurchaseNotice message="storeUnreachable" />
      )}
      {plans.offers.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          isSelected={offer === selectedOffer}
          isDisabled={isBusy}
          onSelect={() => setSelectedPlan(offer.plan)}
        />
      ))}
      {selectedOffer !== undefined && <RenewalTerms offer={selectedOffer} />}
    </ScreenContainer>
  );
}
