import { CONTACTS } from '../../data/contacts';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Localizer } from '../../i18n/localizer';
import { formatDecimalDegrees, formatPosition } from '../../lib/geo/formatCoordinates';
import { formatClockTime } from '../../lib/time/cyprusTime';
import type { Trip } from '../../lib/trip/trip';

interface DivePlan {
  paragraphs: string[];
  /** Opens the share sheet and stores the plan's spot and time. Never rejects: a failure is shown as a toast. */
  sharePlan(): Promise<void>;
}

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

export function useDivePlan(trip: Trip): DivePlan {
  const localizer = useI18n();
  const { t } = localizer;
  const { shareSheet } = useServices();
  const { sharedPlan } = useStores();
  const showToast = useShowToast();
  const paragraphs = buildPlanParagraphs(trip, localizer);

  function storeSharedPlan(): Promise<void> {
    return sharedPlan
      .getState()
      .update(() => ({ spotId: trip.spotId, dueBackAtMs: trip.dueBackAtMs }))
      .catch(() => showToast({ kind: 'error', message: t('common.saveFailed') }));
  }

  return {
    paragraphs,
    sharePlan: () =>
      shareSheet
        .shareText(paragraphs.join('\n'))
        .then(storeSharedPlan, () => showToast({ kind: 'error', message: t('trip.plan.shareFailed') })),
  };
}
