import { useTranslation } from "react-i18next";

import BackButton from "../components/BackButton";
import CountryRow from "../components/CountryRow";
import RecoveryStepCard from "../components/help/RecoveryStepCard";
import ListGroup from "../components/ListGroup";
import Notice from "../components/Notice";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import { getRecoverySteps } from "../data/recoverySteps";
import { useRegion } from "../hooks/useRegion";
import type { ScreenProps } from "../navigation/routes";

export default function RecoveryScreen({ route }: ScreenProps<"Recovery">) {
  const { t } = useTranslation();
  const { contacts } = useRegion();

  return (
    <ScreenContainer navigationBar={<BackButton />}>
      <ScreenTitle title={t("recovery.title")} subtitle={t("recovery.subtitle")} />
      {getRecoverySteps(route.params.incidents).map((step, index) => (
        <RecoveryStepCard key={step} step={step} index={index} />
      ))}
      {contacts === null && <Notice icon="information-circle" title={t("recovery.noDirectory")} />}
      <Notice tone="suspicious" icon="warning" title={t("recovery.recoveryScamWarning")} />
      <ListGroup>
        <CountryRow />
      </ListGroup>
    </ScreenContainer>
  );
}
