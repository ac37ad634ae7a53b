import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DayOutlook } from '../../lib/conditions/dayOutlook';
import { findDiveHazards } from '../../lib/conditions/hazards';
import { createStylesHook } from '../../theme/createStylesHook';
import { getScoreTone } from '../conditions/scoreAppearance';

/** One bar for each legal hour, capped in red for a hazard. Spot Detail has the same values for screen readers. */
export const DayScoreBars = memo(function DayScoreBars({ outlook }: { outlook: DayOutlook }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.chart}>
      {outlook.hours
        .filter((hour) => hour.isLegal)
        .map((hour) => (
          <View
            key={hour.timeMs}
            style={[
              styles.bar,
              styles[getScoreTone(hour.score)],
              findDiveHazards(hour).length > 0 && styles.hazard,
              { height: `${hour.score ?? 0}%` },
            ]}
          />
        ))}
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  chart: { width: 64, height: 30, flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { flex: 1, minHeight: 3, borderRadius: 2 },
  good: { backgroundColor: palette.good.solid },
  fair: { backgroundColor: palette.fair.solid },
  poor: { backgroundColor: palette.poor.solid },
  neutral: { backgroundColor: palette.border },
  hazard: { borderTopWidth: 5, borderColor: palette.poor.solid },
}));
