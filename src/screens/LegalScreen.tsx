import {
  CHECKS_PER_INSTALL_PER_HOUR,
  EVENT_RETENTION_DAYS,
  FREE_CHECK_LIMIT,
} from "@scamlight/contract";
import { useTranslation } from "react-i18next";

import BackButton from "../components/BackButton";
import Card from "../components/Card";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import Typography from "../components/Typography";
import type { ScreenProps } from "../navigation/routes";

export default function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { page } = route.params;
  const { t } = useTranslation();
  const sections = t(`legal.${page}.sections`, {
    returnObjects: true,
    eventRetentionDays: EVENT_RETENTION_DAYS,
    freeCheckCount: FREE_CHECK_LIMIT,
    hourlyCheckLimit: CHECKS_PER_INSTALL_PER_HOUR,
  });

  return (
    <ScreenContainer navigationBar={<BackButton />}>
      <ScreenTitle title={t(`legal.${page}.title`)} subtitle={t(`legal.${page}.summary`)} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Typography key={paragraph}>{paragraph}</Typography>
          ))}
        </Card>
      ))}
    </ScreenContainer>
  );
}
