import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HeroSurface } from '../../ui/HeroSurface';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const RING_SIZE = 72;
const RING_STROKE = { strokeWidth: 6, strokeLinecap: 'round', fill: 'none' } as const;

export function TimerBanner({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <Touchable aria-label={t('timer.title')} accessibilityHint={t('more.timer')} onPress={onPress}>
      <HeroSurface style={styles.banner}>
        <View style={styles.text}>
          <AppText variant="heading" color={onHero}>
            {t('timer.title')}
          </AppText>
          <AppText variant="caption" color={onHeroMuted}>
            {t('more.timer')}
          </AppText>
        </View>
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE} viewBox="0 0 72 72" style={StyleSheet.absoluteFill}>
            <Circle cx={36} cy={36} r={33} stroke={onHero} opacity={0.2} {...RING_STROKE} />
            <Path d="M36 3A33 33 0 1 1 3 36" stroke={onHero} {...RING_STROKE} />
          </Svg>
          <Icon name="lungs" size={30} color={onHero} />
        </View>
      </HeroSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
