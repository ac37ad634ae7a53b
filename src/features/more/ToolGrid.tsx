import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Touchable } from '../../ui/Touchable';

const TOOLS = [
  { route: 'Rules', icon: 'scale-balance' },
  { route: 'Inspection', icon: 'card-account-details-outline' },
  { route: 'OwnSpots', icon: 'map-marker-star-outline' },
  { route: 'Backup', icon: 'backup-restore' },
] as const;

/** Above this a title no longer fits half of a narrow screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function ToolGrid(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ route, icon }) => (
        <Touchable
          key={route}
          aria-label={t(`more.${route}.title`)}
          accessibilityHint={t(`more.${route}.body`)}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { flexBasis }]}
        >
          <Card style={styles.tile}>
            <IconTile icon={icon} />
            <View>
              <AppText variant="label">{t(`more.${route}.title`)}</AppText>
              <AppText variant="caption" isMuted>
                {t(`more.${route}.body`)}
              </AppText>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1 },
});
