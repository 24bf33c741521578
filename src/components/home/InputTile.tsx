import type { InputType } from "@scamlight/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOpenInput } from "../../hooks/useOpenInput";
import { inputTypeIcons } from "../../theme/icons";
import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import IconBadge from "../IconBadge";
import TapTarget from "../TapTarget";
import Typography from "../Typography";

type InputTileProps = { inputType: InputType; isFullWidth?: boolean };

export default function InputTile({ inputType, isFullWidth = false }: InputTileProps) {
  const { t } = useTranslation();
  const { hasSpaceForIcons, isSingleColumn, surfaceStyles, tints } = useAppTheme();
  const openInput = useOpenInput();
  const label = t(`inputType.${inputType}`);
  const hint = t(`home.tileHints.${inputType}`);

  return (
    <TapTarget
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => openInput(inputType)}
      style={[
        styles.tile,
        surfaceStyles.normal,
        isFullWidth || isSingleColumn ? styles.fullWidthTile : styles.gridTile,
      ]}
    >
      {hasSpaceForIcons && <IconBadge icon={inputTypeIcons[inputType]} colorPair={tints.primary} />}
      <View style={styles.text}>
        <Typography variant="button">{label}</Typography>
        <Typography variant="caption" isMuted>
          {hint}
        </Typography>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.card,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  gridTile: { flexGrow: 1, gap: spacing.small, paddingRight: spacing.tiny },
  fullWidthTile: { alignItems: "center", flexDirection: "row", gap: spacing.medium },
  text: { flexShrink: 1 },
});
