import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DataSource } from '../../data/dataSources';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

export function DataSourceRow({ source }: { source: DataSource }): ReactElement {
  const { t, language } = useI18n();
  const palette = usePalette();
  const openWebPage = useOpenWebPage();
  const { name, url, usage, licence } = source;
  return (
    <View style={styles.row}>
      <View style={styles.links}>
        <Touchable role="link" aria-label={name} onPress={() => openWebPage(url)} style={styles.sourceLink}>
          <AppText variant="label" color={palette.accent.text} style={styles.name}>
            {name}
          </AppText>
          <Icon name="open-in-new" size={16} color={palette.accent.text} />
        </Touchable>
        {licence && (
          <Touchable
            role="link"
            aria-label={t('about.licenceLink', { source: name, licence: licence.name })}
            onPress={() => openWebPage(licence.url)}
            style={styles.licenceLink}
          >
            <Badge label={licence.name} />
          </Touchable>
        )}
      </View>
      <AppText variant="caption" isMuted>
        {usage[language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  links: { flexDirection: 'row', gap: SPACING.sm },
  sourceLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: { flexShrink: 1 },
  licenceLink: { justifyContent: 'center' },
});
