import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PLACES } from '../data/places';
import { AlertsSetting } from '../features/settings/AlertsSetting';
import { ChoiceSetting } from '../features/settings/ChoiceSetting';
import { useOpenSystemSettings } from '../hooks/useOpenSystemSettings';
import { useI18n } from '../i18n/I18nContext';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { SPACING } from '../theme/tokens';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { StackHeader } from '../ui/StackHeader';

const EXAMPLE = { weightGrams: 2500, lengthMm: 450, temperatureC: 24, windSpeedKmh: 20 };
const [EXAMPLE_PLACE] = PLACES;

export function SettingsScreen(): ReactElement {
  const { t, nameLanguage, formatWeight, formatFishLength, formatTemperature, formatWindSpeed } = useI18n();
  const openSystemSettings = useOpenSystemSettings();
  const unitExamples = [
    formatWeight(EXAMPLE.weightGrams),
    formatFishLength(EXAMPLE.lengthMm),
    formatTemperature(EXAMPLE.temperatureC),
  ];

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScroll>
        <ListCard>
          <AlertsSetting />
          <ListRow
            title={t('settings.permissions.label')}
            subtitle={t('settings.permissions.hint')}
            onPress={() => openSystemSettings('app')}
          />
        </ListCard>
        <Card title={t('settings.sections.appearance')} style={styles.card}>
          <ChoiceSetting
            name="theme"
            label={t('settings.theme.label')}
            hint={t('settings.theme.hint')}
            getOptionLabel={(value) => t(value === 'system' ? 'settings.system' : `settings.theme.${value}`)}
          />
        </Card>
        <Card title={t('settings.sections.language')} style={styles.card}>
          <ChoiceSetting
            name="language"
            label={t('settings.language')}
            getOptionLabel={(value) => (value === 'system' ? t('settings.system') : LANGUAGE_NAMES[value])}
          />
          <ChoiceSetting
            name="nameLanguage"
            label={t('settings.nameLanguage.label')}
            hint={t('settings.example', { example: EXAMPLE_PLACE.name[nameLanguage] })}
            getOptionLabel={(value) => t(`settings.nameLanguage.${value}`)}
          />
        </Card>
        <Card title={t('settings.sections.units')} style={styles.card}>
          <ChoiceSetting
            name="units"
            label={t('settings.units.label')}
            hint={t('settings.example', { example: unitExamples.join(' · ') })}
            getOptionLabel={(value) => t(`settings.units.${value}`)}
          />
          <ChoiceSetting
            name="windUnit"
            label={t('settings.windUnit.label')}
            hint={t('settings.example', { example: formatWindSpeed(EXAMPLE.windSpeedKmh) })}
            getOptionLabel={(value) => t(`settings.windUnit.${value}`)}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
