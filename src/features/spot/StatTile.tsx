import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Quantity } from '../../lib/units/quantity';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconText } from '../../ui/IconText';
import { MISSING_VALUE } from '../conditions/scoreAppearance';

interface StatTileProps {
  icon: IconName;
  title: string;
  quantity: Quantity | null;
  caption: string | null;
}

export function StatTile({ icon, title, quantity, caption }: StatTileProps): ReactElement {
  const { t, formatNumber } = useI18n();
  return (
    <Card accessible style={styles.tile}>
      <IconText icon={icon} text={title} />
      <AppText variant="title">
        {quantity ? formatNumber(quantity.value, quantity.decimalCount) : MISSING_VALUE}
        {quantity && <AppText isMuted>{` ${quantity.unit}`}</AppText>}
      </AppText>
      <AppText variant="caption" isMuted>
        {caption ?? t('spot.noData')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%', gap: 2 } });
