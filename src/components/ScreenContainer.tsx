import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import ContentColumn from "./ContentColumn";
import ScreenFrame, { type ScreenFrameProps } from "./ScreenFrame";

export type ScreenContainerProps = ScreenFrameProps & {
  /** A full-width HeaderPanel that scrolls with the content. */
  header?: ReactNode;
  /** The outcome of the last action. It is shown above the footer and scrolled into view. */
  notice?: ReactNode;
  /** The screen's buttons: fixed at the bottom where there is space, otherwise after the content. */
  footer?: ReactNode;
  isFooterAlwaysFixed?: boolean;
};

export default function ScreenContainer({
  navigationBar,
  headerColors,
  header,
  notice,
  footer,
  isFooterAlwaysFixed = false,
  children,
}: ScreenContainerProps) {
  const { colors, hasSpaceForFixedFooter } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const isFooterFixed = Boolean(footer) && (hasSpaceForFixedFooter || isFooterAlwaysFixed);
  const isNoticeInContent = Boolean(notice) && !(isFooterFixed && hasSpaceForFixedFooter);
  const isScrollable = viewportHeight > 0 && contentHeight > viewportHeight + spacing.medium;
  const bottomPadding = insets.bottom + spacing.small;

  useEffect(() => {
    if (isNoticeInContent) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }, [isNoticeInContent, contentHeight]);

  useEffect(() => {
    if (isScrollable) {
      scrollViewRef.current?.flashScrollIndicators();
    }
  }, [isScrollable]);

  return (
    <ScreenFrame navigationBar={navigationBar} headerColors={headerColors}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[
          styles.scrollContent,
          !isFooterFixed && { paddingBottom: bottomPadding },
        ]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        {header}
        <ContentColumn style={[styles.content, Boolean(header) && styles.contentBelowHeader]}>
          <View style={styles.body}>{children}</View>
          {isNoticeInContent && notice}
          {!isFooterFixed && footer}
        </ContentColumn>
      </ScrollView>
      {isFooterFixed && (
        <View
          style={[
            styles.footer,
            {
              borderColor: isScrollable ? colors.border : colors.background,
              paddingBottom: bottomPadding,
            },
          ]}
        >
          <ContentColumn style={styles.footerContent}>
            {!isNoticeInContent && notice}
            {footer}
          </ContentColumn>
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.medium, paddingBottom: spacing.small },
  contentBelowHeader: { paddingTop: spacing.large },
  body: { flexGrow: 1, gap: spacing.medium },
  footer: { borderTopWidth: 1, paddingTop: spacing.small },
  footerContent: { gap: spacing.small },
});
