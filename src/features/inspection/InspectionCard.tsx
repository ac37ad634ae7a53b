import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useLoadDocument } from '../../hooks/useLoadDocument';
import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { selectDayCatches } from '../../lib/catches/catchList';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Skeleton } from '../../ui/Skeleton';
import { CatchRowLayout } from '../catches/CatchRowLayout';
import { LimitTracker } from '../catches/LimitTracker';
import { useCatchBadges } from '../catches/useCatchBadges';
import { LicenceCard } from './LicenceCard';
import { LicenceForm } from './LicenceForm';

function LicenceSection(): ReactElement {
  const store = useStores().licence;
  const { value: licence, isLoaded } = useStore(store);
  const [isEditing, setIsEditing] = useState(false);
  useLoadDocument(store);

  if (!isLoaded) return <Skeleton height={116} radius={RADIUS.card} />;
  if (isEditing) return <LicenceForm licence={licence} onClose={() => setIsEditing(false)} />;
  return <LicenceCard licence={licence} onEdit={() => setIsEditing(true)} />;
}

function InspectedCatch({ record }: { record: Catch }): ReactElement {
  const { t, formatFishLength } = useI18n();
  const { sizeVerdict, minSizeMm, caughtAtMs } = record;
  // The badge of an undersize fish states its minimum.
  const minimum =
    sizeVerdict === 'ok' && minSizeMm !== null
      ? t('log.verdict.minimum', { length: formatFishLength(minSizeMm) })
      : null;
  return (
    <CatchRowLayout
      record={record}
      details={[minimum, formatClockTime(caughtAtMs)]}
      badges={useCatchBadges(record)}
    />
  );
}

export function InspectionCard(): ReactElement {
  const { t, formatFullDate } = useI18n();
  const nowMs = useNowMs();
  const catches = useStore(useStores().catchLog, (state) => state.catches);
  const todayCatches = selectDayCatches(catches, nowMs);

  return (
    <>
      <LicenceSection />
      <LimitTracker />
      <SectionTitle>{t('inspection.catches', { date: formatFullDate(nowMs) })}</SectionTitle>
      <ListCard>
        {todayCatches.length === 0 && (
          <ListRow icon="fish-off" tone="neutral" title={t('inspection.noCatches')} />
        )}
        {todayCatches.map((record) => (
          <InspectedCatch key={record.id} record={record} />
        ))}
      </ListCard>
      <AppText variant="caption" isMuted isCentered>
        {t('inspection.footnote', {
          year: RULE_PARAMS.licenceTermsYear,
          date: formatFullDate(Date.parse(RULE_PARAMS.datasetVersion)),
        })}
      </AppText>
    </>
  );
}
