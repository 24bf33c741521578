import { useTranslation } from "react-i18next";

import Button from "../components/Button";
import WelcomeIllustration from "../components/illustrations/WelcomeIllustration";
import OnboardingCard from "../components/onboarding/OnboardingCard";
import Typography from "../components/Typography";
import type { ScreenProps } from "../navigation/routes";

export default function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const openNextCard = () => navigation.navigate("PrivacyConsent");

  return (
    <OnboardingCard
      pageIndex={0}
      title={t("onboarding.welcome.title")}
      illustration={<WelcomeIllustration />}
      illustrationHeightRatio={0.474}
      onSwipeForward={openNextCard}
      isFooterAlwaysFixed
      footer={<Button label={t("onboarding.welcome.next")} onPress={openNextCard} />}
    >
      <Typography variant="explanation" isMuted>
        {t("onboarding.welcome.detail")}
      </Typography>
    </OnboardingCard>
  );
}
