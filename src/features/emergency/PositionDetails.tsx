import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACES } from '../../data/places';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useI18n } from '../../i18n/I18nContext';
import { buildPositionReport } from '../../lib/emergency/positionReport';
import { formatDecimalDegrees, formatDegreesMinutes } from '../../lib/geo/formatCoordinates';
import type { LocationAccess, LocationFix } from '../../lib/geo/locationFix';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { buildPositionMessage, formatAccuracy, formatFixAge, formatLandmark } from './positionText';

interface PositionDetailsProps {
  access: LocationAccess;
  fix: LocationFix;
}

export function PositionDetails({ access, fix }: PositionDetailsProps): ReactElement {
  const localizer = useI18n();
  const { t } = localizer;
  const { clock, lifecycle, shareSheet } = useServices();
  const showToast = useShowToast();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  const report = buildPositionReport(PLACES, access, fix, nowMs);
  const { lat, lon } = formatDegreesMinutes(fix);
  const { caveat } = report;

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getNowMs());
    const interval = setInterval(updateTime, millisecondsInSecond);
    // After an unlock, an old fix must not look current until the next tick.
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  function sharePosition(): void {
    shareSheet
      .shareText(buildPositionMessage(localizer, report))
      .catch(() => showToast({ kind: 'error', message: t('emergency.position.shareFailed') }));
  }

  return (
    <>
      {caveat && (
        <Notice
          tone={caveat === 'outside_cyprus' ? 'poor' : 'fair'}
          title={t(`emergency.position.caveats.${caveat}.title`)}
          body={t(`emergency.position.caveats.${caveat}.body`)}
        />
      )}
      <View>
        <AppText variant="title" selectable style={styles.coordinate}>
          {lat}
        </AppText>
        <AppText variant="title" selectable style={styles.coordinate}>
          {lon}
        </AppText>
      </View>
      {report.landmark && <AppText>{formatLandmark(localizer, report)}</AppText>}
      <View style={styles.footer}>
        <View style={styles.details}>
          <AppText variant="caption" isMuted selectable>
            {formatDecimalDegrees(fix)}
          </AppText>
          <AppText
            variant="caption"
            isMuted
          >{`${formatAccuracy(localizer, fix)} · ${formatFixAge(localizer, fix, nowMs)}`}</AppText>
        </View>
        <IconButton
          icon="share-variant-outline"
          label={t('emergency.position.share')}
          onPress={sharePosition}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  coordinate: { fontVariant: ['tabular-nums'] },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1 },
});
