// A tint that fades behind results as they come in. The figures themselves never animate.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../../primitives/Theme';
import tokens from '../../primitives/tokens.json';

const FADE_OUT = { from: { opacity: 1 }, to: { opacity: 0 } };

export const ResultHighlight = memo(function ResultHighlight() {
  const colors = useColors();
  if (useReducedMotion()) return null;
  return (
    <Animated.View
      testID="result-highlight"
      style={[
        StyleSheet.absoluteFill,
        {
          pointerEvents: 'none',
          opacity: 0,
          borderRadius: tokens.radii.card,
          backgroundColor: colors.selected,
          animationName: FADE_OUT,
          animationDuration: tokens.transitionMs,
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
});
