import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import type { FirstAidTopic } from '../../lib/emergency/firstAid';
import type { DangerKind } from '../../lib/species/species';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { DANGER_APPEARANCE } from './speciesAppearance';

/** Null where no first-aid card covers the injury. */
const FIRST_AID_TOPIC_BY_DANGER = {
  poisonous: 'pufferfish',
  venomous: 'stings',
  biting: null,
  electric: null,
} as const satisfies Record<DangerKind, FirstAidTopic | null>;

interface DangerCardProps {
  danger: DangerKind;
  note: string;
}

export function DangerCard({ danger, note }: DangerCardProps): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { icon, tone } = DANGER_APPEARANCE[danger];
  const colors = usePalette()[tone];
  const topic = FIRST_AID_TOPIC_BY_DANGER[danger];

  return (
    <View style={[styles.card, { backgroundColor: colors.soft }]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={colors.text} />
        <AppText variant="heading" role="heading" color={colors.text} style={styles.title}>
          {t(`species.dangerTitles.${danger}`)}
        </AppText>
      </View>
      <AppText style={styles.note}>{note}</AppText>
      <ListCard>
        <ListRow
          icon="medical-bag"
          tone="poor"
          title={t(`species.firstAid.${topic ?? 'emergency'}`)}
          onPress={() =>
            topic ? navigation.navigate('FirstAid', { topic }) : navigation.navigate('Emergency')
          }
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  note: { marginBottom: SPACING.xs },
});
