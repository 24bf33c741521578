import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import ContentColumn from "./ContentColumn";
import HeaderPanel from "./HeaderPanel";
import HeaderIllustration from "./illustrations/HeaderIllustration";

type LighthouseHeaderProps = PropsWithChildren<{ illustrationHeight: number }>;

/** The illustration is drawn smaller on a window narrower than this. */
const FULL_SIZE_WINDOW_WIDTH = 390;
/** The width that text must leave free, as a fraction of the illustration's height. */
const TEXT_INSET_RATIO = 0.44;

export default function LighthouseHeader({ illustrationHeight, children }: LighthouseHeaderProps) {
  const { hasSpaceForIcons, headerColors } = useAppTheme();
  const { width } = useWindowDimensions();
  const height = hasSpaceForIcons
    ? illustrationHeight * Math.min(1, width / FULL_SIZE_WINDOW_WIDTH)
    : 0;

  return (
    <HeaderPanel backgroundColor={headerColors.backgroundColor}>
      <ContentColumn>
        <View style={styles.illustration}>
          {hasSpaceForIcons && <HeaderIllustration height={height} />}
        </View>
        <View
          style={[styles.content, { marginRight: height * TEXT_INSET_RATIO, minHeight: height }]}
        >
          {children}
        </View>
      </ContentColumn>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  illustration: { bottom: 0, position: "absolute", right: 0 },
  content: {
    gap: spacing.small,
    justifyContent: "flex-end",
    paddingBottom: spacing.screen,
    paddingTop: spacing.medium,
  },
});
