import { useState } from "react";
import { useTranslation } from "react-i18next";

import BackButton from "../components/BackButton";
import Button from "../components/Button";
import DeleteDialog from "../components/DeleteDialog";
import HelpButton from "../components/HelpButton";
import HistoryList from "../components/history/HistoryList";
import LoadingIndicator from "../components/LoadingIndicator";
import ScreenContainer from "../components/ScreenContainer";
import ScreenFrame from "../components/ScreenFrame";
import ScreenTitle from "../components/ScreenTitle";
import StatusMessage from "../components/StatusMessage";
import TextButton from "../components/TextButton";
import { useAsyncResult } from "../hooks/useAsyncResult";
import { useCheckHistory } from "../hooks/useCheckHistory";
import type { ScreenProps } from "../navigation/routes";
import { useHistoryStore } from "../store/historyStore";
import { useAppTheme } from "../theme/useAppTheme";

export default function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation();
  const { tints } = useAppTheme();
  const { loadChecks, deleteAllChecks } = useCheckHistory();
  const { status, retry } = useAsyncResult(loadChecks);
  const isLoaded = useHistoryStore((state) => state.isLoaded);
  const checks = useHistoryStore((state) => state.checks);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (status === "failed") {
    return (
      <ScreenContainer
        navigationBar={
          <>
            <BackButton />
            <HelpButton />
          </>
        }
        footer={<Button icon="refresh" label={t("common.retry")} onPress={retry} />}
      >
        <StatusMessage
          tone="suspicious"
          icon="file-tray"
          title={t("history.loadFailedTitle")}
          detail={t("history.loadFailedDetail")}
        />
      </ScreenContainer>
    );
  }
  if (!isLoaded) {
    return (
      <ScreenContainer navigationBar={<BackButton />}>
        <ScreenTitle title={t("history.title")} />
        <LoadingIndicator label={t("history.loading")} />
      </ScreenContainer>
    );
  }
  if (checks.length === 0) {
    return (
      <ScreenContainer
        navigationBar={<BackButton />}
        footer={
          <Button label={t("history.checkSomething")} onPress={() => navigation.popTo("Home")} />
        }
      >
        <ScreenTitle title={t("history.title")} />
        <StatusMessage
          icon="file-tray"
          title={t("history.emptyTitle")}
          detail={t("history.emptyDetail")}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenFrame
      navigationBar={
        <>
          <BackButton />
          <TextButton
            label={t("history.deleteAll")}
            color={tints.scam.textColor}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      }
    >
      <HistoryList checks={checks} />
      {isDialogOpen && (
        <DeleteDialog
          subject="history"
          onDelete={deleteAllChecks}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
