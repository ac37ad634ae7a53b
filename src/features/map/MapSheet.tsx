import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';

const MAX_HEIGHT_RATIO = 0.52;

// The library's own handle and background have screen-reader labels that exist only in English.
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A sheet that leaves the map usable. It is open while it is mounted. `children` keep the top right corner free. */
export function MapSheet({ onClose, children }: PropsWithChildren<{ onClose(): void }>): ReactElement {
  const { t } = useI18n();
  const { height } = useSafeAreaFrame();
  const styles = useStyles();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      enablePanDownToClose
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onClose={onClose}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {children}
        <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  background: {
    ...FLOATING_SHADOW,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  handle: { alignItems: 'center', padding: SPACING.sm },
  handleBar: { width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.controlBorder },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  close: { position: 'absolute', top: 0, right: SPACING.xs },
}));
