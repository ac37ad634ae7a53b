import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import { formatClockTime } from '../../lib/time/cyprusTime';
import { createStylesHook } from '../../theme/createStylesHook';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { CatchRowLayout } from './CatchRowLayout';
import { useCatchBadges } from './useCatchBadges';
import { useDeleteCatch } from './useDeleteCatch';

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function SwipeAction({ label, icon, tone, onPress }: SwipeActionProps): ReactElement {
  const { solid, onSolid } = usePalette()[tone];
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.action, { backgroundColor: solid }]}>
      <Icon name={icon} color={onSolid} />
      <AppText variant="small" color={onSolid} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface CatchRowProps {
  record: Catch;
  spotName: string | null;
  isExtraFish: boolean;
}

/** A tap opens the form, which can also delete. A swipe reveals both actions. */
export const CatchRow = memo(function CatchRow({
  record,
  spotName,
  isExtraFish,
}: CatchRowProps): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const deleteCatch = useDeleteCatch();
  const styles = useStyles();
  const badges = useCatchBadges(record, isExtraFish);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [record.id]);

  // FlashList reuses this component for other catches.
  useEffect(() => swipeable.current?.reset(), [record.id]);

  function openForm(): void {
    swipeable.current?.close();
    navigation.navigate('CatchForm', { catchId: record.id });
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View aria-hidden={!isSwiped} style={styles.actions}>
          <SwipeAction label={t('common.edit')} icon="pencil" tone="accent" onPress={openForm} />
          <SwipeAction
            label={t('common.delete')}
            icon="trash-can"
            tone="poor"
            onPress={() => deleteCatch(record)}
          />
        </View>
      )}
    >
      <View style={styles.surface}>
        <Touchable accessibilityHint={t('log.rowHint')} onPress={isSwiped ? undefined : openForm}>
          <CatchRowLayout
            record={record}
            details={[formatClockTime(record.caughtAtMs), spotName]}
            badges={badges}
            note={record.note}
          />
        </Touchable>
      </View>
    </Swipeable>
  );
});

const useStyles = createStylesHook((palette) => ({
  surface: { backgroundColor: palette.surface },
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 80,
    paddingHorizontal: SPACING.sm,
  },
}));
