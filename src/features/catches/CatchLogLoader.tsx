import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { RADIUS } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonList } from '../../ui/SkeletonList';

/** Reads the log when a screen first needs it, and renders `children` once it is ready. */
export function CatchLogLoader({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  const { catchLog } = useStores();
  const status = useStore(catchLog, (state) => state.status);
  const load = useStore(catchLog, (state) => state.load);

  useEffect(() => void load(), [load]);

  if (status === 'ready') return children;
  return (
    <ScreenScroll>
      {status === 'loading' ? (
        <>
          <Skeleton height={168} radius={RADIUS.card} />
          <SkeletonList rowCount={3} />
        </>
      ) : (
        <EmptyState
          icon="database-alert-outline"
          title={t('log.loadFailed.title')}
          body={t('log.loadFailed.body')}
        >
          <Button isCompact label={t('common.retry')} onPress={load} />
        </EmptyState>
      )}
    </ScreenScroll>
  );
}
