import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useStore } from 'zustand';

import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { LocationAccessNotice } from '../zones/LocationAccessNotice';

/** The whole row is the control, because the native switch is smaller than the minimum touch target. */
export function AlertsSetting(): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const changeSettings = useChangeSettings();
  const isEnabled = useSetting('alertsEnabled');
  const { location } = useStores();
  const access = useStore(location, (state) => state.access);

  function toggleAlerts(): void {
    changeSettings({ alertsEnabled: !isEnabled });
    if (!isEnabled && access === 'undetermined') void location.getState().requestAccess();
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-checked={isEnabled}
        aria-label={t('settings.alerts.label')}
        accessibilityHint={t('settings.alerts.hint')}
        onPress={toggleAlerts}
      >
        <ListRow
          title={t('settings.alerts.label')}
          subtitle={t('settings.alerts.hint')}
          trailing={
            <View aria-hidden style={styles.indicator}>
              <Switch
                value={isEnabled}
                trackColor={{ true: palette.accent.solid, false: palette.controlBorder }}
                thumbColor={palette.onHero}
              />
            </View>
          }
        />
      </Touchable>
      {isEnabled && access !== 'precise' && (
        <View style={styles.notice}>
          <LocationAccessNotice title={t('settings.alerts.noLocation')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
