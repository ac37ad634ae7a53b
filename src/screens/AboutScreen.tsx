import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../assets/icons/icon.png';
import { DATA_SOURCES } from '../data/dataSources';
import { DataSourceRow } from '../features/about/DataSourceRow';
import { useServices } from '../hooks/useServices';
import { useI18n } from '../i18n/I18nContext';
import { usePalette } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { HeroSurface } from '../ui/HeroSurface';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SectionTitle } from '../ui/SectionTitle';
import { StackHeader } from '../ui/StackHeader';

const PRIVACY_FACTS = [
  { key: 'forecast', icon: 'cloud-download-outline' },
  { key: 'shared', icon: 'share-variant-outline' },
  { key: 'nothingElse', icon: 'cellphone-lock' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useI18n();
  const { appInfo } = useServices();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScreenScroll>
        <HeroSurface style={styles.hero}>
          <View style={styles.identity}>
            <Image source={appIcon} alt="" style={styles.icon} />
            <View style={styles.name}>
              <AppText variant="title" color={onHero}>
                {t('safety.appName')}
              </AppText>
              <AppText variant="caption" color={onHeroMuted}>
                {t('about.version', { version: appInfo.version })}
              </AppText>
            </View>
          </View>
          <AppText color={onHero}>{t('safety.tagline')}</AppText>
        </HeroSurface>
        <Notice title={t('about.independent.title')} body={t('about.independent.body')} />
        <SectionTitle>{t('about.privacy.title')}</SectionTitle>
        <ListCard>
          {PRIVACY_FACTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`about.privacy.${key}.title`)}
              subtitle={t(`about.privacy.${key}.body`)}
            />
          ))}
        </ListCard>
        <SectionTitle>{t('about.sources')}</SectionTitle>
        <ListCard>
          {DATA_SOURCES.map((source) => (
            <DataSourceRow key={source.name} source={source} />
          ))}
        </ListCard>
        <Notice icon="draw" title={t('about.madeWithAi.title')} body={t('about.madeWithAi.body')} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 60, height: 60, borderRadius: RADIUS.control },
  name: { flex: 1 },
});
