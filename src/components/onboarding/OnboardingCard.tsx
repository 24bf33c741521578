import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useAppTheme } from "../../theme/useAppTheme";
import HeaderPanel from "../HeaderPanel";
import ScreenContainer, { type ScreenContainerProps } from "../ScreenContainer";
import Typography from "../Typography";
import PageIndicator from "./PageIndicator";

type OnboardingCardProps = Pick<
  ScreenContainerProps,
  "children" | "footer" | "isFooterAlwaysFixed" | "notice"
> & {
  pageIndex: number;
  title: string;
  illustration: ReactNode;
  /** The illustration's height as a fraction of the window's. */
  illustrationHeightRatio: number;
  onSwipeForward?: () => void;
  onSwipeBack?: () => void;
};

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 60;
/** On a window shorter than this, the illustration shrinks to leave the height to the text. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 780;
const COMPACT_ILLUSTRATION_SCALE = 0.62;

export default function OnboardingCard({
  pageIndex,
  title,
  illustration,
  illustrationHeightRatio,
  onSwipeForward,
  onSwipeBack,
  children,
  ...containerProps
}: OnboardingCardProps) {
  const { headerColors, isSingleColumn } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = isSingleColumn || windowHeight < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const illustrationHeight =
    windowHeight * illustrationHeightRatio * (isCompact ? COMPACT_ILLUSTRATION_SCALE : 1);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (translationX <= -MIN_SWIPE_DISTANCE) {
        onSwipeForward?.();
      } else if (translationX >= MIN_SWIPE_DISTANCE) {
        onSwipeBack?.();
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.card}>
        <ScreenContainer
          {...containerProps}
          headerColors={headerColors}
          header={
            <HeaderPanel backgroundColor={headerColors.backgroundColor}>
              <View style={{ height: illustrationHeight }}>{illustration}</View>
            </HeaderPanel>
          }
        >
          <PageIndicator pageIndex={pageIndex} />
          <Typography role="heading" variant="display">
            {title}
          </Typography>
          {children}
        </ScreenContainer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
