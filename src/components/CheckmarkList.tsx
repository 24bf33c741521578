import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import BulletList from "./BulletList";
import Icon from "./Icon";

type CheckmarkListProps = { items: string[] };

export default function CheckmarkList({ items }: CheckmarkListProps) {
  const { tints } = useAppTheme();

  return (
    <View style={styles.list}>
      <BulletList
        items={items}
        renderBullet={() => (
          <Icon isEssential name="checkmark-circle" color={tints.legit.textColor} size={26} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.tiny },
});
