import { useTranslation } from "react-i18next";

import Button from "../components/Button";
import Notice from "../components/Notice";
import ScreenContainer from "../components/ScreenContainer";
import StatusMessage from "../components/StatusMessage";

type LaunchErrorScreenProps = { cause: "storage" | "unexpected"; onRetry: () => void };

export default function LaunchErrorScreen({ cause, onRetry }: LaunchErrorScreenProps) {
  const { t } = useTranslation();

  return (
    <ScreenContainer footer={<Button icon="refresh" label={t("common.retry")} onPress={onRetry} />}>
      <StatusMessage
        tone="suspicious"
        icon={cause === "storage" ? "lock-closed" : "construct"}
        title={t(`launchError.${cause}.title`)}
        detail={t(`launchError.${cause}.detail`)}
      />
      <Notice icon="bulb" title={t("launchError.advice")} />
    </ScreenContainer>
  );
}
