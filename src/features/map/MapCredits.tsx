import type { ReactElement } from 'react';

import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { OPEN_METEO_URL } from '../conditions/ForecastAttribution';

const MAX_TEXT_SCALE = 1.1;

/** The two credits that licences require on the map itself. The legend has the full list. */
export function MapCredits(): ReactElement {
  const { t } = useI18n();
  const openWebPage = useOpenWebPage();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-label={t('conditions.attribution')}
      onPress={() => openWebPage(OPEN_METEO_URL)}
      style={styles.credits}
    >
      <AppText variant="small" face="regular" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        © OpenStreetMap
      </AppText>
      <AppText variant="small" face="regular" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.link}>
        Open-Meteo.com
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  credits: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: `${palette.surface}c0`,
  },
  link: { textDecorationLine: 'underline' },
}));
