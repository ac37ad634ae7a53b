import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { SpeciesThumbnail } from '../species/SpeciesThumbnail';
import { formatCatchWeight, getSpeciesName } from './catchLabels';
import type { CatchBadge } from './useCatchBadges';

const THUMBNAIL_WIDTH = 76;

interface CatchRowLayoutProps {
  record: Catch;
  /** Shown after the length. */
  details: readonly (string | null)[];
  badges?: readonly CatchBadge[];
  note?: string;
}

export function CatchRowLayout({
  record,
  details,
  badges = [],
  note = '',
}: CatchRowLayoutProps): ReactElement {
  const i18n = useI18n();
  return (
    <View style={styles.row}>
      <SpeciesThumbnail speciesId={record.speciesId} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <View style={styles.headline}>
          <AppText variant="label" style={styles.name}>
            {getSpeciesName(record.speciesId, i18n)}
          </AppText>
          <AppText variant="label">{formatCatchWeight(record, i18n)}</AppText>
        </View>
        <AppText variant="caption" isMuted>
          {[i18n.formatFishLength(record.lengthMm), ...details].filter(Boolean).join(' · ')}
        </AppText>
        {note !== '' && (
          <AppText variant="caption" face="italic" isMuted numberOfLines={1}>
            {note}
          </AppText>
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            <BadgeRow>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </BadgeRow>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: 96 },
  badges: { marginTop: SPACING.xs },
});
