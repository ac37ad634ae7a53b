import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { CatchList } from '../../lib/catches/catchList';
import { listPersonalBests, listSeasonYears, summarizeSeason } from '../../lib/catches/seasonSummary';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { SectionTitle } from '../../ui/SectionTitle';
import { Touchable } from '../../ui/Touchable';
import { CatchRowLayout } from './CatchRowLayout';
import { MonthChart } from './MonthChart';
import { SeasonTotals } from './SeasonTotals';
import { UnreadableNotice } from './UnreadableNotice';

function Seasons({ catches }: { catches: CatchList }): ReactElement {
  const years = useMemo(() => listSeasonYears(catches), [catches]);
  const [selectedYear, setSelectedYear] = useState(years[0]);
  const year = years.includes(selectedYear) ? selectedYear : years[0];
  const summary = useMemo(() => summarizeSeason(catches, year), [catches, year]);
  return (
    <>
      {years.length > 1 && (
        <ChipRow>
          {years.map((option) => (
            <Chip
              key={option}
              label={String(option)}
              isSelected={option === year}
              onPress={() => setSelectedYear(option)}
            />
          ))}
        </ChipRow>
      )}
      <SeasonTotals year={year} summary={summary} />
      <MonthChart months={summary.months} />
    </>
  );
}

function PersonalBests({ catches }: { catches: CatchList }): ReactElement | null {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const bests = useMemo(() => listPersonalBests(catches), [catches]);
  if (bests.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('log.summary.bests')}</SectionTitle>
      <ListCard>
        {bests.map(({ heaviest, catchCount }) => (
          <Touchable
            key={heaviest.id}
            onPress={() => navigation.navigate('CatchForm', { catchId: heaviest.id })}
          >
            <CatchRowLayout
              record={heaviest}
              details={[
                formatDate(heaviest.caughtAtMs, 'd MMM yyyy'),
                t('log.summary.caughtCount', { count: catchCount }),
              ]}
            />
          </Touchable>
        ))}
      </ListCard>
    </>
  );
}

export function LogSummary(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const catches = useStore(useStores().catchLog, (state) => state.catches);
  return (
    <ScreenScroll>
      <UnreadableNotice />
      {catches.length > 0 ? (
        <Seasons catches={catches} />
      ) : (
        <EmptyState icon="chart-bar" title={t('log.summary.emptyTitle')} body={t('log.summary.emptyBody')}>
          <Button icon="plus" label={t('log.add')} onPress={() => navigation.navigate('CatchForm')} />
        </EmptyState>
      )}
      <PersonalBests catches={catches} />
    </ScreenScroll>
  );
}
