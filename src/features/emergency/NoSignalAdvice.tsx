import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

const ADVICE = [
  { key: 'tryAnyway', icon: 'signal-off' },
  { key: 'radio', icon: 'radio-handheld' },
  { key: 'sendSomeone', icon: 'run' },
] as const;

export function NoSignalAdvice(): ReactElement {
  const { t } = useI18n();
  return (
    <ListCard>
      {ADVICE.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          tone="neutral"
          title={t(`emergency.noSignal.${key}.title`)}
          subtitle={t(`emergency.noSignal.${key}.body`)}
        />
      ))}
    </ListCard>
  );
}
