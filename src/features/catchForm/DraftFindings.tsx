import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { findSpecies } from '../../data/species/speciesCatalog';
import { useNowMs } from '../../hooks/useNowMs';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { assessCatch } from '../../lib/catches/assessCatch';
import { stampCatch, type CatchInput } from '../../lib/catches/catch';
import { upsertCatch } from '../../lib/catches/catchList';
import { Notice } from '../../ui/Notice';
import { getLimitAppearance } from '../catches/catchAppearance';
import { RollingLimitNotice } from '../catches/RollingLimitNotice';
import { CatchFindings } from './CatchFindings';

/** What saving `draft` would mean: its verdict, and its effect on the daily limit. */
export function DraftFindings({ draft }: { draft: CatchInput }): ReactElement {
  const { t, formatWeight } = useI18n();
  const { catches, unreadablePages } = useStore(useStores().catchLog);
  const previous = catches.find(({ id }) => id === draft.id);
  const record = stampCatch(draft, previous, useNowMs());
  const log = { catches: upsertCatch(catches, record, previous), unreadablePages };
  const { warnings, limit, isAllClear } = assessCatch(
    record,
    findSpecies(record.speciesId),
    log,
    RULE_PARAMS,
  );
  const { status, countedGrams, limitGrams, exemptCatches } = limit.day;

  return (
    <>
      <CatchFindings record={record} warnings={warnings} />
      {record.weightGrams > 0 && (
        <>
          <Notice
            {...((isAllClear || status !== 'within') && getLimitAppearance(limit))}
            title={t(`log.limit.status.${status}`)}
            body={t(
              exemptCatches.includes(record) ? 'catchForm.findings.limitExempt' : 'catchForm.findings.limit',
              {
                counted: formatWeight(countedGrams),
                limit: formatWeight(limitGrams),
              },
            )}
          />
          <RollingLimitNotice limit={limit} />
        </>
      )}
    </>
  );
}
