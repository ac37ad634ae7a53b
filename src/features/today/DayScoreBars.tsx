import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayOutlook } from '../../lib/conditions/dayOutlook';
import { usePalette } from '../../theme/ThemeContext';
import { getScoreTone } from '../conditions/scoreAppearance';

/** One bar for each legal hour of the day. Spot Detail has the same values for screen readers. */
export const DayScoreBars = memo(function DayScoreBars({ outlook }: { outlook: DayOutlook }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.chart}>
      {outlook.hours
        .filter((hour) => hour.isLegal)
        .map(({ timeMs, score }) => (
          <View
            key={timeMs}
            style={[
              styles.bar,
              {
                height: `${score ?? 0}%`,
                backgroundColor: score === null ? palette.border : palette[getScoreTone(score)].solid,
              },
            ]}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { width: 64, height: 30, flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { flex: 1, minHeight: 3, borderRadius: 2 },
});
