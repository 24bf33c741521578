import { useTranslation } from "react-i18next";

import { useQuota } from "../../hooks/useQuota";
import { useAppTheme } from "../../theme/useAppTheme";
import LighthouseHeader from "../LighthouseHeader";
import Tag from "../Tag";
import Typography from "../Typography";

/** Breaks the title into two even lines. */
const TITLE_WIDTH_IN_EMS = 8;

export default function HomeHeader() {
  const { t } = useTranslation();
  const { colors, textStyles } = useAppTheme();
  const { freeChecksLeft, isUnlimited } = useQuota();

  return (
    <LighthouseHeader illustrationHeight={176}>
      <Typography variant="bodyBold" color={colors.accent}>
        {t("common.appName")}
      </Typography>
      <Typography
        role="heading"
        variant="title"
        color={colors.onHeader}
        style={{ width: textStyles.title.fontSize * TITLE_WIDTH_IN_EMS }}
      >
        {t("home.title")}
      </Typography>
      <Tag
        icon={isUnlimited || freeChecksLeft > 0 ? "shield-checkmark" : "shield-outline"}
        iconColor={colors.accent}
        label={
          isUnlimited ? t("quota.unlimited") : t("quota.freeChecksLeft", { count: freeChecksLeft })
        }
        colorPair={{ backgroundColor: colors.headerControl, textColor: colors.onHeader }}
      />
    </LighthouseHeader>
  );
}
