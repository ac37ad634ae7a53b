import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useSetting';
import { useI18n } from '../../i18n/I18nContext';
import { usePalette } from '../../theme/ThemeContext';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';

/** The whole row is the control, because the native switch is smaller than the minimum touch target. */
export function AlertsSetting(): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const changeSettings = useChangeSettings();
  const isEnabled = useSetting('alertsEnabled');
  return (
    <Touchable
      role="switch"
      aria-checked={isEnabled}
      aria-label={t('settings.alerts.label')}
      accessibilityHint={t('settings.alerts.hint')}
      onPress={() => changeSettings({ alertsEnabled: !isEnabled })}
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
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
