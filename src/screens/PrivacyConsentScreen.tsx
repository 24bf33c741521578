import { useTranslation } from "react-i18next";

import AnalyticsSwitchRow from "../components/AnalyticsSwitchRow";
import Button from "../components/Button";
import CheckmarkList from "../components/CheckmarkList";
import PrivacyIllustration from "../components/illustrations/PrivacyIllustration";
import ListGroup from "../components/ListGroup";
import OnboardingCard from "../components/onboarding/OnboardingCard";
import type { ScreenProps } from "../navigation/routes";
import { recordEvent } from "../store/analyticsStore";
import { useInstallStore } from "../store/installStore";

export default function PrivacyConsentScreen({ navigation }: ScreenProps<"PrivacyConsent">) {
  const { t } = useTranslation();
  const privacyTermsAccepted = useInstallStore((state) => state.privacyTermsAccepted);
  const acceptPrivacyTerms = useInstallStore((state) => state.acceptPrivacyTerms);

  function handleAgreement(): void {
    if (!privacyTermsAccepted) {
      acceptPrivacyTerms();
      recordEvent({ name: "app_installed" });
    }
    navigation.navigate("TrialOffer");
  }

  return (
    <OnboardingCard
      pageIndex={1}
      title={t("onboarding.privacy.title")}
      illustration={<PrivacyIllustration />}
      illustrationHeightRatio={0.29}
      onSwipeBack={navigation.goBack}
      footer={
        <>
          <Button label={t("onboarding.privacy.agree")} onPress={handleAgreement} />
          <Button
            variant="plain"
            label={t("onboarding.privacy.readTerms")}
            onPress={() => navigation.navigate("Legal", { page: "privacy" })}
          />
        </>
      }
    >
      <CheckmarkList items={t("onboarding.privacy.points", { returnObjects: true })} />
      <ListGroup>
        <AnalyticsSwitchRow />
      </ListGroup>
    </OnboardingCard>
  );
}
