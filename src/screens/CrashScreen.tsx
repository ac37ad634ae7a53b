import type { ReactElement } from 'react';

import { useI18n } from '../i18n/I18nContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { TabHeader } from '../ui/TabHeader';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <TabHeader title={t('safety.appName')} />
      <ScreenScroll>
        <EmptyState icon="lifebuoy" title={t('crash.title')} body={t('crash.body')}>
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
