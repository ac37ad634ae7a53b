import type { ReactElement } from 'react';

import { CONTACTS } from '../../data/contacts';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useSpots } from '../../hooks/useSpots';
import { useI18n } from '../../i18n/I18nContext';
import type { Localizer } from '../../i18n/localizer';
import { formatDecimalDegrees, formatPosition } from '../../lib/geo/formatCoordinates';
import { formatClockTime } from '../../lib/time/cyprusTime';
import type { Trip } from '../../lib/trip/trip';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';

function buildPlanParagraphs({ spotName, position, dueBackAtMs }: Trip, localizer: Localizer): string[] {
  const { t, nameLanguage, formatLongDate } = localizer;
  return [
    [
      t('trip.plan.where', { spot: spotName[nameLanguage], date: formatLongDate(dueBackAtMs) }),
      t('trip.plan.when', { time: formatClockTime(dueBackAtMs) }),
    ].join(' '),
    t('trip.plan.position', { position: `${formatPosition(position)}\n(${formatDecimalDegrees(position)})` }),
    t('trip.plan.whomToCall', { emergency: CONTACTS.emergency[0].phone, rescue: CONTACTS.rescue[0].phone }),
  ];
}

/** Shows exactly the text that the button shares. */
export function DivePlanCard({ trip }: { trip: Trip }): ReactElement {
  const localizer = useI18n();
  const { t } = localizer;
  const { shareSheet } = useServices();
  const showToast = useShowToast();
  const isOwnSpot = useSpots().some(({ id, isOwn }) => isOwn && id === trip.spotId);
  const paragraphs = buildPlanParagraphs(trip, localizer);

  function sharePlan(): void {
    shareSheet
      .shareText(paragraphs.join('\n'))
      .catch(() => showToast({ kind: 'error', message: t('trip.plan.shareFailed') }));
  }

  return (
    <Card title={t('trip.plan.title')}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {isOwnSpot && <Badge tone="fair" icon="eye-outline" label={t('trip.plan.ownSpot')} />}
      <Button
        isCompact
        variant="secondary"
        icon="share-variant"
        label={t('trip.plan.share')}
        onPress={sharePlan}
      />
    </Card>
  );
}
