import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../i18n/I18nContext';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { SosButton } from './SosButton';

interface StackHeaderProps {
  title?: string;
  actions?: ReactNode;
  /** The colour of the title and the back arrow, for a header on a hero surface or a plate. */
  color?: string;
  /** False only on the screens that SOS opens. */
  hasSos?: boolean;
}

export function StackHeader({ title, actions, color, hasSos = true }: StackHeaderProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        isPlain
        icon="arrow-left"
        label={t('common.back')}
        color={color}
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
            color={color}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
      {hasSos && <SosButton />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ back: { marginHorizontal: -SPACING.sm }, title: { flex: 1 } });
