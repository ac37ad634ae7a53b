import type { ReactElement, ReactNode } from 'react';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import { isProhibited, type CatchInput } from '../../lib/catches/catch';
import type { CatchWarning } from '../../lib/catches/catchWarnings';
import { Notice } from '../../ui/Notice';
import { getVerdictAppearance, WARNING_APPEARANCES } from '../catches/catchAppearance';

interface CatchFindingsProps {
  record: CatchInput;
  warnings: readonly CatchWarning[];
  renderAction?: (warning: CatchWarning) => ReactNode;
}

/** Warnings and protection show once there is a species, and the size verdict once there is a length. */
export function CatchFindings({ record, warnings, renderAction }: CatchFindingsProps): ReactElement {
  const { t, language, formatFishLength } = useI18n();
  const { speciesId, sizeVerdict, minSizeMm, lengthMm } = record;
  const species = findSpecies(speciesId);
  const verdictAppearance =
    (lengthMm > 0 || sizeVerdict === 'protected') && getVerdictAppearance(sizeVerdict, warnings);
  const verdictNotice = verdictAppearance && (
    <Notice
      {...verdictAppearance}
      title={t(`log.verdict.${sizeVerdict}`)}
      body={t(`catchForm.findings.${sizeVerdict}`, { minimum: formatFishLength(minSizeMm ?? 0) })}
    />
  );

  return (
    <>
      {species?.dangers.includes('poisonous') && (
        <Notice
          tone="poor"
          icon="skull-crossbones"
          title={t('species.dangerTitles.poisonous')}
          body={t('catchForm.findings.poisonous')}
        />
      )}
      {isProhibited(record) && verdictNotice}
      {warnings.map((warning) => (
        <Notice
          key={warning}
          {...WARNING_APPEARANCES[warning]}
          title={t(`log.warning.${warning}`)}
          body={t(`catchForm.findings.${warning}`, { count: species?.dailyBagLimit?.count ?? 0 })}
        >
          {renderAction?.(warning)}
        </Notice>
      ))}
      {!isProhibited(record) && verdictNotice}
      {species?.ruleNote && !species.isProtected && (
        <Notice tone="fair" title={t('species.rules.note')} body={species.ruleNote[language]} />
      )}
    </>
  );
}
