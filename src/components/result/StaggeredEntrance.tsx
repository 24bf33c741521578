import { Children, type PropsWithChildren } from "react";
import Animated, { FadeInDown } from "react-native-reanimated";

import { durationsMs } from "../../theme/tokens";

/** Later children enter together, which keeps the whole animation under 400 ms. */
const MAX_STAGGER_STEPS = 4;

export default function StaggeredEntrance({ children }: PropsWithChildren) {
  return Children.map(children, (child, index) => {
    const delayMs = Math.min(index, MAX_STAGGER_STEPS) * durationsMs.stagger;
    return (
      child && (
        <Animated.View entering={FadeInDown.duration(durationsMs.enter).delay(delayMs)}>
          {child}
        </Animated.View>
      )
    );
  });
}
