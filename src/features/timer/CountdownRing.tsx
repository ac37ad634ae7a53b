import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme/ThemeContext';

const VIEW_BOX_SIZE = 300;
const CENTER = VIEW_BOX_SIZE / 2;
const STROKE_WIDTH = 16;
const ANTIALIASING_MARGIN = 1;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2 - ANTIALIASING_MARGIN,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  elapsedS: number;
  durationS: number;
  isPaused: boolean;
  color: string;
}

/** Fills its square parent. Decorative: the countdown inside it states the time. */
export function CountdownRing({ elapsedS, durationS, isPaused, color }: CountdownRingProps): ReactElement {
  const palette = usePalette();
  const animatedElapsedS = useSharedValue(elapsedS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (CIRCUMFERENCE * animatedElapsedS.get()) / durationS,
  }));

  useEffect(() => {
    animatedElapsedS.set(
      isPaused
        ? elapsedS
        : withTiming(elapsedS + 1, { duration: millisecondsInSecond, easing: Easing.linear }),
    );
  }, [animatedElapsedS, elapsedS, isPaused]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle {...RING} stroke={palette.neutral.soft} />
        <AnimatedCircle
          {...RING}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}
