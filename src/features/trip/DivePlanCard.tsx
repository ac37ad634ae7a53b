import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Trip } from '../../lib/trip/trip';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useDivePlan } from './useDivePlan';

/** Shows exactly the text that the button shares. */
export function DivePlanCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useI18n();
  const { paragraphs, sharePlan } = useDivePlan(trip);

  return (
    <Card title={t('trip.plan.title')}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {trip.position.isOwn && <Badge tone="fair" icon="eye-outline" label={t('trip.plan.ownSpot')} />}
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
