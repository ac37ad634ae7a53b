import type { ReactElement } from 'react';

import { RULE_PARAMS } from '../../data/ruleParams';
import { useI18n } from '../../i18n/I18nContext';
import { Notice } from '../../ui/Notice';

export function RulesDisclaimer(): ReactElement {
  const { t, formatFullDate } = useI18n();
  return (
    <Notice
      title={t('rules.disclaimer.title')}
      body={t('rules.disclaimer.body', {
        year: RULE_PARAMS.licenceTermsYear,
        date: formatFullDate(Date.parse(RULE_PARAMS.datasetVersion)),
      })}
    />
  );
}
