import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

const ITEMS = [
  { name: 'catches', icon: 'fish', isCountable: true },
  { name: 'newCatches', icon: 'fish', isCountable: true },
  { name: 'updatedCatches', icon: 'pencil-outline', isCountable: true },
  { name: 'ownSpots', icon: 'map-marker-outline', isCountable: true },
  { name: 'favourites', icon: 'star-outline', isCountable: true },
  { name: 'breathSessions', icon: 'timer-outline', isCountable: true },
  { name: 'licence', icon: 'card-account-details-outline', isCountable: false },
  { name: 'settings', icon: 'cog-outline', isCountable: false },
] as const;

interface BackupItemsProps {
  counts: Partial<Record<(typeof ITEMS)[number]['name'], number>>;
  showsZeroCounts?: boolean;
}

export function BackupItems({ counts, showsZeroCounts }: BackupItemsProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const checkMark = (
    <View accessible role="img" aria-label={t('backup.included')}>
      <Icon name="check" color={palette.accent.text} />
    </View>
  );

  return (
    <ListCard>
      {ITEMS.map(({ name, icon, isCountable }) => {
        const count = counts[name];
        if (count === undefined || (count === 0 && !(showsZeroCounts && isCountable))) return null;
        const trailing = isCountable ? <AppText variant="label">{count}</AppText> : checkMark;
        return <ListRow key={name} icon={icon} title={t(`backup.items.${name}`)} trailing={trailing} />;
      })}
    </ListCard>
  );
}
