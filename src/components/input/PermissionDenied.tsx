import type { ImageInputType } from "@scamlight/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { inputTypeIcons } from "../../theme/icons";
import BackButton from "../BackButton";
import Button from "../Button";
import HelpButton from "../HelpButton";
import ScreenContainer from "../ScreenContainer";
import StatusMessage from "../StatusMessage";

type PermissionDeniedProps = {
  inputType: ImageInputType;
  onOpenSettings: () => void;
  /** The button that offers another way to give the image. */
  alternative: ReactNode;
  notice?: ReactNode;
};

export default function PermissionDenied({
  inputType,
  onOpenSettings,
  alternative,
  notice,
}: PermissionDeniedProps) {
  const { t } = useTranslation();

  return (
    <ScreenContainer
      navigationBar={
        <>
          <BackButton />
          <HelpButton />
        </>
      }
      notice={notice}
      footer={
        <>
          <Button label={t("image.openSettings")} onPress={onOpenSettings} />
          {alternative}
        </>
      }
    >
      <StatusMessage
        icon={inputTypeIcons[inputType]}
        title={t(`${inputType}.deniedTitle`)}
        detail={t(`${inputType}.deniedDetail`)}
      />
    </ScreenContainer>
  );
}
