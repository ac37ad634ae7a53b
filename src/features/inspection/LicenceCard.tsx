import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { isLicenceExpired, type Licence } from '../../lib/catches/licence';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { HeroSurface } from '../../ui/HeroSurface';
import { IconButton } from '../../ui/IconButton';

export function LicenceCard({ licence, onEdit }: { licence: Licence; onEdit: () => void }): ReactElement {
  const { t, formatFullDate } = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  const isExpired = isLicenceExpired(licence, useNowMs());
  const hasNumber = licence.number !== '';
  const date = licence.expiresOn === null ? null : formatFullDate(Date.parse(licence.expiresOn));

  return (
    <HeroSurface style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="overline" role="heading" color={onHeroMuted}>
            {t('inspection.licence.title')}
          </AppText>
          <AppText variant={hasNumber ? 'title' : 'heading'} color={onHero}>
            {hasNumber ? licence.number : t('inspection.licence.missing')}
          </AppText>
          {date !== null &&
            (isExpired ? (
              <Badge tone="poor" icon="alert" label={t('inspection.licence.expired', { date })} />
            ) : (
              <AppText color={onHeroMuted}>{t('inspection.licence.validUntil', { date })}</AppText>
            ))}
        </View>
        {hasNumber && (
          <IconButton
            isPlain
            icon="pencil-outline"
            color={onHero}
            label={t('inspection.licence.edit')}
            onPress={onEdit}
            style={styles.edit}
          />
        )}
      </View>
      {!hasNumber && (
        <Button isCompact variant="secondary" label={t('inspection.licence.add')} onPress={onEdit} />
      )}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: SPACING.xs },
  edit: { marginTop: -SPACING.md, marginRight: -SPACING.md },
});
