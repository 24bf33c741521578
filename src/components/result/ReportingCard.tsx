import type { Channel, CountryContacts } from "@scamlight/contract";
import { useTranslation } from "react-i18next";

import { buildReportingAdvice } from "../../lib/reportingAdvice";
import { useAppTheme } from "../../theme/useAppTheme";
import BulletList from "../BulletList";
import Card from "../Card";
import IconBadge from "../IconBadge";

type ReportingCardProps = { contacts: CountryContacts; channel: Channel };

export default function ReportingCard({ contacts, channel }: ReportingCardProps) {
  const { t } = useTranslation();
  const { tints } = useAppTheme();

  return (
    <Card title={t("reporting.title")}>
      <BulletList
        items={buildReportingAdvice(contacts, channel, t)}
        renderBullet={() => (
          <IconBadge isRound icon="megaphone" size={30} colorPair={tints.primary} />
        )}
      />
    </Card>
  );
}
