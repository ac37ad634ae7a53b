import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

export function SafetyAdvice(): ReactElement {
  const { t } = useI18n();
  return (
    <ListCard>
      <ListRow icon="account-multiple" title={t('safety.buddy.title')} subtitle={t('safety.buddy.body')} />
      <ListRow icon="diving-scuba-flag" title={t('safety.buoy.title')} subtitle={t('safety.buoy.body')} />
      <ListRow
        icon="scale-balance"
        title={t('safety.unofficial.title')}
        subtitle={t('safety.unofficial.body')}
      />
    </ListCard>
  );
}
