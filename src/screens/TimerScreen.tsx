import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RunningSession } from '../features/timer/RunningSession';
import { SessionSummary } from '../features/timer/SessionSummary';
import { TimerSetup } from '../features/timer/TimerSetup';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLoadDocument } from '../hooks/useLoadDocument';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { PALETTES } from '../theme/palettes';
import { ThemeContext, usePalette } from '../theme/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SkeletonList } from '../ui/SkeletonList';
import { StackHeader } from '../ui/StackHeader';

export function TimerScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { timer, tableConfig } = useStores();
  const activeSession = useStore(timer, (state) => state.activeSession);
  const endedSession = useStore(timer, (state) => state.endedSession);
  const isTimerLoaded = useStore(timer, (state) => state.isLoaded);
  const isConfigLoaded = useStore(tableConfig, (state) => state.isLoaded);
  // A session is dark in the light theme too, because the user is relaxing. Sunlight keeps its contrast.
  const isDarkened = (activeSession !== null || endedSession !== null) && palette.name === 'light';

  useLoadDocument(tableConfig);

  function renderBody(): ReactElement {
    if (activeSession) return <RunningSession session={activeSession} />;
    if (endedSession) return <SessionSummary session={endedSession} />;
    if (isTimerLoaded && isConfigLoaded) return <TimerSetup />;
    return (
      <ScreenScroll>
        <SkeletonList rowCount={4} />
      </ScreenScroll>
    );
  }

  return (
    <ThemeContext value={isDarkened ? PALETTES.dark : palette}>
      <Screen>
        <StackHeader
          title={t('timer.title')}
          actions={
            !activeSession && (
              <IconButton
                icon="history"
                label={t('timer.history.title')}
                onPress={() => navigation.navigate('TimerHistory')}
              />
            )
          }
        />
        {renderBody()}
      </Screen>
    </ThemeContext>
  );
}
