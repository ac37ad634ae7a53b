import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { assessCatch } from '../../lib/catches/assessCatch';
import { stampCatch, type CatchInput } from '../../lib/catches/catch';
import { upsertCatch } from '../../lib/catches/catchList';
import { isForbiddenToKeep } from '../../lib/catches/catchWarnings';
import type { LocationFix } from '../../lib/geo/locationFix';
import { Notice } from '../../ui/Notice';
import { getLimitAppearance } from '../catches/catchAppearance';
import { RollingLimitNotice } from '../catches/RollingLimitNotice';
import { useCatchRuleData } from '../catches/useCatchRuleData';
import { CatchFindings } from './CatchFindings';
import { WarningAction } from './WarningAction';

interface DraftFindingsProps {
  buildDraft: (fix: LocationFix | null) => CatchInput;
  onSetTime: () => void;
}

/** What saving the draft would mean: its verdict, and its effect on the daily limit. */
export function DraftFindings({ buildDraft, onSetTime }: DraftFindingsProps): ReactElement {
  const { t, formatWeight } = useI18n();
  const { catchLog, location } = useStores();
  const { catches, unreadablePages } = useStore(catchLog);
  const ruleData = useCatchRuleData();
  const draft = buildDraft(useStore(location, (state) => state.fix));
  const previous = catches.find(({ id }) => id === draft.id);
  const record = stampCatch(draft, previous, useNowMs());
  const log = { catches: upsertCatch(catches, record, previous), unreadablePages };
  const { warnings, limit, outcome } = assessCatch(record, findSpecies(record.speciesId), log, ruleData);
  const { status, countedGrams, limitGrams, exemptCatches } = limit.day;
  const isExtraFish = exemptCatches.includes(record) && !isForbiddenToKeep(record, warnings);

  return (
    <>
      <CatchFindings
        record={record}
        warnings={warnings}
        renderAction={(warning) => <WarningAction warning={warning} onSetTime={onSetTime} />}
      />
      {record.weightGrams > 0 && (
        <>
          <Notice
            {...((outcome === 'clear' || status !== 'within') && getLimitAppearance(limit))}
            title={t(`log.limit.status.${status}`)}
            body={t(isExtraFish ? 'catchForm.findings.limitExempt' : 'catchForm.findings.limit', {
              counted: formatWeight(countedGrams),
              limit: formatWeight(limitGrams),
            })}
          />
          <RollingLimitNotice limit={limit} />
        </>
      )}
    </>
  );
}
