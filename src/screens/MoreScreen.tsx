import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { TimerBanner } from '../features/more/TimerBanner';
import { ToolGrid } from '../features/more/ToolGrid';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../i18n/I18nContext';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { TabHeader } from '../ui/TabHeader';

export function MoreScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);

  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title={t('tabs.More')} />
      <ScreenScroll ref={scrollRef}>
        <TimerBanner onPress={() => navigation.navigate('Timer')} />
        <ListCard>
          <ListRow
            icon="lifebuoy"
            tone="poor"
            title={t('emergency.title')}
            subtitle={t('more.emergency')}
            onPress={() => navigation.navigate('Emergency')}
          />
        </ListCard>
        <ToolGrid />
        <ListCard>
          <ListRow
            icon="cog-outline"
            tone="neutral"
            title={t('settings.title')}
            subtitle={t('settings.summary')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon="shield-alert-outline"
            tone="neutral"
            title={t('safety.title')}
            subtitle={t('safety.buddy.title')}
            onPress={() => navigation.navigate('SafetyNotice')}
          />
          <ListRow
            icon="information-outline"
            tone="neutral"
            title={t('about.title')}
            subtitle={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
