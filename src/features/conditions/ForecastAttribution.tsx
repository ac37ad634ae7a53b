import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

export const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The provider's licence requires this link beside displayed forecast data. */
export function ForecastAttribution(): ReactElement {
  const { t } = useI18n();
  const openWebPage = useOpenWebPage();
  return (
    <Touchable role="link" onPress={() => openWebPage(OPEN_METEO_URL)} style={styles.link}>
      <AppText variant="caption" isMuted isCentered style={styles.text}>
        {t('conditions.attribution')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
