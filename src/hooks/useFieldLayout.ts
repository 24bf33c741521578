import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

const FIELD_HEIGHT_RATIO = 0.27;
const MIN_FIELD_HEIGHT_IN_LINES = 5;

type FieldLayout = {
  isKeyboardVisible: boolean;
  isTitleVisible: boolean;
  multilineFieldHeight: number;
};

/** Sizes a text screen so that the whole field and the Check button fit above the keyboard. */
export function useFieldLayout(): FieldLayout {
  const { textStyles } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const navigationBarHeight = Math.max(sizes.tapTarget, textStyles.bodyBold.lineHeight);
  const buttonHeight = Math.max(sizes.button, textStyles.button.lineHeight + 2 * spacing.medium);
  const freeHeight =
    windowHeight -
    keyboardHeight -
    insets.top -
    navigationBarHeight -
    buttonHeight -
    spacing.section;
  const preferredHeight = Math.max(
    windowHeight * FIELD_HEIGHT_RATIO,
    textStyles.explanation.lineHeight * MIN_FIELD_HEIGHT_IN_LINES,
  );
  const multilineFieldHeight = Math.min(preferredHeight, freeHeight);
  const maxTitleHeight = 2 * (textStyles.title.lineHeight + textStyles.body.lineHeight);

  return {
    isKeyboardVisible: keyboardHeight > 0,
    isTitleVisible: keyboardHeight === 0 || freeHeight - multilineFieldHeight >= maxTitleHeight,
    multilineFieldHeight,
  };
}
