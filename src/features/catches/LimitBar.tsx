import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LimitStatus, LimitUsage } from '../../lib/catches/dailyLimit';
import { createStylesHook } from '../../theme/createStylesHook';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';

/** With more fish the separators would hide the fill. */
const MAX_SEGMENT_COUNT = 20;
const FILL_TONES: Record<LimitStatus, Tone> = {
  within: 'accent',
  reached: 'fair',
  exceeded: 'poor',
  unknown: 'neutral',
};

/** One segment for each counted fish, and a mark at the limit once it is exceeded. The text beside it states the values. */
export function LimitBar({ usage }: { usage: LimitUsage }): ReactElement {
  const { status, countedCatches, countedGrams, limitGrams } = usage;
  const fillColor = usePalette()[FILL_TONES[status]].solid;
  const styles = useStyles();
  const segmentsGrams =
    countedCatches.length > MAX_SEGMENT_COUNT
      ? [countedGrams]
      : countedCatches.map((record) => record.weightGrams);

  function toPercent(weightGrams: number): `${number}%` {
    return `${(100 * weightGrams) / Math.max(limitGrams, countedGrams)}%`;
  }

  return (
    <View aria-hidden>
      <View style={styles.track}>
        {segmentsGrams.map((weightGrams, index) => (
          <View
            key={index}
            style={[
              index > 0 && styles.separated,
              { width: toPercent(weightGrams), backgroundColor: fillColor },
            ]}
          />
        ))}
      </View>
      {status === 'exceeded' && <View style={[styles.limitMark, { left: toPercent(limitGrams) }]} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    height: 14,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.neutral.soft,
  },
  separated: { borderLeftWidth: 2, borderColor: palette.surface },
  limitMark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
}));
