import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TextDraftEditor } from "../../hooks/useTextDraft";
import { spacing } from "../../theme/tokens";
import Button from "../Button";

type DraftActionsProps = { draft: TextDraftEditor; canPaste: boolean };

export default function DraftActions({ draft, canPaste }: DraftActionsProps) {
  const { t } = useTranslation();
  const canClear = draft.text !== "";

  if (!canPaste && !canClear && !draft.canUndo) {
    return null;
  }
  return (
    <View style={styles.row}>
      {canPaste && (
        <Button
          variant="tinted"
          icon="clipboard-outline"
          label={t("input.paste")}
          onPress={draft.pasteText}
          style={styles.button}
        />
      )}
      {canClear && (
        <Button
          variant="plain"
          icon="close-circle-outline"
          label={t("input.clear")}
          onPress={draft.clearText}
          style={styles.button}
        />
      )}
      {draft.canUndo && (
        <Button
          variant="plain"
          icon="arrow-undo-outline"
          label={t("input.undo")}
          onPress={draft.undoReplacement}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  button: { flexGrow: 1 },
});
