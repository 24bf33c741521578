import { useState } from "react";
import { useTranslation } from "react-i18next";

import AnalyticsSwitchRow from "../components/AnalyticsSwitchRow";
import BackButton from "../components/BackButton";
import CountryRow from "../components/CountryRow";
import DeleteDialog from "../components/DeleteDialog";
import ListGroup from "../components/ListGroup";
import ListRow from "../components/ListRow";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import DisplayCard from "../components/settings/DisplayCard";
import PlanCard from "../components/settings/PlanCard";
import Typography from "../components/Typography";
import { useCheckHistory } from "../hooks/useCheckHistory";
import { useServices } from "../hooks/useServices";
import type { ScreenProps } from "../navigation/routes";
import { useAppTheme } from "../theme/useAppTheme";

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { tints } = useAppTheme();
  const { system } = useServices();
  const { deleteAllChecks } = useCheckHistory();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <ScreenContainer navigationBar={<BackButton />}>
      <ScreenTitle title={t("settings.title")} />
      <PlanCard />
      <DisplayCard />
      <ListGroup>
        <CountryRow />
        <AnalyticsSwitchRow />
        <ListRow
          icon="lock-closed-outline"
          label={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Legal", { page: "privacy" })}
        />
        <ListRow
          icon="document-text-outline"
          label={t("legal.terms.title")}
          onPress={() => navigation.navigate("Legal", { page: "terms" })}
        />
        <ListRow
          icon="trash-outline"
          label={t("settings.deleteHistory")}
          color={tints.scam.textColor}
          accessory={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      <Typography variant="caption" isMuted isCentered>
        {t("settings.version", { version: system.appVersion })}
      </Typography>
      {isDialogOpen && (
        <DeleteDialog
          subject="history"
          onDelete={deleteAllChecks}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </ScreenContainer>
  );
}
