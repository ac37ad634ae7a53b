import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', radius = RADIUS.badge }: SkeletonProps): ReactElement {
  const palette = usePalette();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: palette.neutral.soft }} />;
}
