import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import { FIRST_AID_TOPICS, type FirstAidTopic } from '../../lib/emergency/firstAid';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const TOPIC_ICONS: Record<FirstAidTopic, IconName> = {
  blackout: 'lungs',
  barotrauma: 'ear-hearing',
  stings: 'jellyfish-outline',
  hypothermia: 'snowflake-thermometer',
  pufferfish: 'skull-crossbones-outline',
};

export function FirstAidGrid(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {FIRST_AID_TOPICS.map((topic, index) => (
        <Touchable
          key={topic}
          onPress={() => navigation.navigate('FirstAid', { topic })}
          style={[styles.tile, index === 0 && styles.fullWidth]}
        >
          <Icon name={TOPIC_ICONS[topic]} color={palette.accent.text} />
          <AppText variant="label" style={styles.label}>
            {t(`emergency.topics.${topic}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // A tile takes the whole row when its label does not fit half of it.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  fullWidth: { minWidth: '100%' },
  label: { flexShrink: 1 },
}));
