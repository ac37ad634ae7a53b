import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function SaveFailureNotice(): ReactElement | null {
  const { t } = useI18n();
  const { timer } = useStores();
  const hasSaveFailed = useStore(timer, (state) => state.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <Notice tone="poor" title={t('timer.notSaved')} body={t('common.saveFailed')}>
      <Button
        isCompact
        variant="danger"
        label={t('common.retry')}
        onPress={() => void timer.getState().saveSessions()}
      />
    </Notice>
  );
}
