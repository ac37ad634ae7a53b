import { Fragment, memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useI18n } from '../../i18n/I18nContext';
import { computeTimelineDays, LAST_HOUR_INDEX, type TimelineSpan } from '../../lib/map/timeline';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

/** The track's centre line, from the top of the slider. */
export const TRACK_CENTER_Y = 16;

const TRACK_HEIGHT = 6;
const DAY_MARK_HEIGHT = 14;
const DAY_SPAN = 24 / LAST_HOUR_INDEX;
/** Sun times differ by under ten minutes across the island, which is less than a point on the track. */
const ISLAND_CENTER = { lat: 35, lon: 33.2 };

function getSpanStyle({ start, end }: TimelineSpan): ViewStyle {
  return { left: `${start * 100}%`, width: `${(end - start) * 100}%` };
}

/** Keeps the names evenly spaced when the first or last day is cut short. */
function extendToFullDay({ start, end }: TimelineSpan): TimelineSpan {
  return start === 0 ? { start: end - DAY_SPAN, end } : { start, end: start + DAY_SPAN };
}

/** The week from `startMs`: legal hours in colour, a mark at each midnight, and the names of the days. */
export const TimelineTrack = memo(function TimelineTrack({ startMs }: { startMs: number }): ReactElement {
  const { formatWeekday } = useI18n();
  const styles = useStyles();

  return (
    <>
      <View style={styles.track} />
      {computeTimelineDays(startMs, ISLAND_CENTER, RULE_PARAMS).map(({ dayStartMs, span, legalSpan }) => (
        <Fragment key={dayStartMs}>
          <View style={[styles.track, styles.legalHours, getSpanStyle(legalSpan)]} />
          {span.start > 0 && <View style={[getSpanStyle(span), styles.dayMark]} />}
          {span.end - span.start >= DAY_SPAN / 2 && (
            <View style={[styles.day, getSpanStyle(extendToFullDay(span))]}>
              <AppText
                variant="small"
                face="regular"
                isMuted
                isCentered
                maxFontSizeMultiplier={1}
                style={styles.dayName}
              >
                {formatWeekday(dayStartMs)}
              </AppText>
            </View>
          )}
        </Fragment>
      ))}
    </>
  );
});

const useStyles = createStylesHook((palette) => ({
  track: {
    position: 'absolute',
    top: TRACK_CENTER_Y - TRACK_HEIGHT / 2,
    width: '100%',
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.neutral.soft,
  },
  legalHours: { backgroundColor: palette.accent.solid, opacity: 0.5 },
  dayMark: {
    position: 'absolute',
    top: TRACK_CENTER_Y - DAY_MARK_HEIGHT / 2,
    width: 1,
    height: DAY_MARK_HEIGHT,
    backgroundColor: palette.controlBorder,
  },
  day: { position: 'absolute', bottom: 2, alignItems: 'center' },
  dayName: { width: 40 },
}));
