import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Icon from "../Icon";
import Typography from "../Typography";

type FieldMessageProps = { message: string; isError: boolean };

export default function FieldMessage({ message, isError }: FieldMessageProps) {
  const { colors, tints } = useAppTheme();
  const color = isError ? tints.scam.textColor : colors.textMuted;
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name={isError ? "alert-circle" : "information-circle"} color={color} />
      <Typography variant="label" color={color}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.small },
});
