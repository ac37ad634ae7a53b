import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { ProgressBar } from '../../ui/ProgressBar';

const BAR_HEIGHT = 3;

/** Keeps its height while idle, so the list does not shift when a refresh starts. */
export function RefreshProgressBar(): ReactElement {
  const progress = useStore(useStores().forecast, (state) => state.progress);
  return (
    <View style={styles.slot}>
      {progress && (
        <ProgressBar height={BAR_HEIGHT} fraction={progress.completedCount / progress.totalCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: BAR_HEIGHT, marginTop: -BAR_HEIGHT, marginHorizontal: SPACING.lg },
});
