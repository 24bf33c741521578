import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import type { ImageInputType } from "../../lib/check";
import { inputTypeIcons } from "../../theme/icons";
import BackButton from "../BackButton";
import Button from "../Button";
import HelpButton from "../HelpButton";
import ScreenContainer from "../ScreenContainer";
import StatusMessage from "../StatusMessage";

type PermissionDeniedProps = {
  inputType: ImageInputType;
  /** The button that offers another way to give the image. */
  alternative: ReactNode;
  notice?: ReactNode;
};

export default function PermissionDenied({
  inputType,
  alternative,
  notice,
}: PermissionDeniedProps) {
  const { t } = useTranslation();
  const { system } = useServices();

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
          <Button label={t("image.openSettings")} onPress={system.openSettings} />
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
