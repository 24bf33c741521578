import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Typography from "./Typography";

type BulletListProps = { items: string[]; renderBullet: (index: number) => ReactNode };

export default function BulletList({ items, renderBullet }: BulletListProps) {
  const { hasSpaceForIcons, textStyles } = useAppTheme();

  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View accessible key={index} role="listitem" style={hasSpaceForIcons && styles.row}>
          <View style={[styles.bullet, { height: textStyles.body.lineHeight }]}>
            {renderBullet(index)}
          </View>
          <Typography>{item}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  row: { flexDirection: "row", gap: spacing.medium },
  bullet: { alignItems: "flex-start", justifyContent: "center" },
});
