import type { LinkSummary, Verdict } from "@scamlight/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tone } from "../../theme/colors";
import type { IconName } from "../../theme/icons";
import { spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Card from "../Card";
import Icon from "../Icon";
import Typography from "../Typography";
import AddressBox from "./AddressBox";

type LinkCardProps = { links: LinkSummary[]; verdict: Verdict };

const STATUS_APPEARANCE: Record<LinkSummary["status"], { tone: Tone; icon: IconName }> = {
  official: { tone: "legit", icon: "checkmark-circle" },
  lookalike: { tone: "scam", icon: "close-circle" },
  shortened: { tone: "suspicious", icon: "eye-off" },
  risky: { tone: "suspicious", icon: "warning" },
  unknown: { tone: "primary", icon: "help-circle" },
};

export default function LinkCard({ links, verdict }: LinkCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Card title={t("linkCard.title", { count: links.length })}>
      {links.map((link, index) => (
        <LinkComparison key={index} link={link} verdict={verdict} />
      ))}
      <View style={styles.footnote}>
        <Icon name="lock-closed" color={colors.textMuted} size={18} />
        <Typography variant="caption" isMuted>
          {t("linkCard.notOpened", { count: links.length })}
        </Typography>
      </View>
    </Card>
  );
}

function LinkComparison({ link, verdict }: { link: LinkSummary; verdict: Verdict }) {
  const { t } = useTranslation();
  const { brand, deceptiveRanges, displayHost, source, status } = link;
  const isOfficialInFlaggedItem = status === "official" && verdict !== "legit";
  const noteKey = isOfficialInFlaggedItem ? "officialInFlaggedItem" : status;

  return (
    <>
      <AddressBox
        {...STATUS_APPEARANCE[isOfficialInFlaggedItem ? "unknown" : status]}
        label={t(`linkCard.source.${source}`)}
        host={displayHost}
        deceptiveRanges={deceptiveRanges}
        note={t(`linkCard.status.${noteKey}`, { owner: brand?.name ?? t("linkCard.unnamedOwner") })}
      />
      {brand !== null && status !== "official" && (
        <AddressBox
          {...STATUS_APPEARANCE.official}
          label={t("linkCard.realAddress", { name: brand.name })}
          host={brand.domain}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: "center", flexDirection: "row", gap: spacing.small },
});
