import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TRANSITION_MS } from '../theme';

// Reanimated skips the animation when the system asks for reduced motion.
const FADE_IN = FadeIn.duration(TRANSITION_MS);

/** A view that fades in when it mounts. */
export function FadeInView(viewProps: ViewProps): ReactNode {
  return <Animated.View {...viewProps} entering={FADE_IN} />;
}
