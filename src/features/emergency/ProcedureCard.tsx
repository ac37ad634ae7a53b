import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { FirstAidProcedure } from '../../lib/emergency/firstAid';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';

const STEP_NUMBER_SIZE = 28;

export function ProcedureCard({ procedure }: { procedure: FirstAidProcedure }): ReactElement {
  const { language } = useI18n();
  const palette = usePalette();
  const styles = useStyles();
  const { title, signs, steps, caution } = procedure;
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" role="heading">
          {title[language]}
        </AppText>
        {signs && <AppText isMuted>{signs[language]}</AppText>}
      </View>
      {steps.map(({ action, detail }, index) => (
        <View key={action.en} accessible role="listitem" style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="label" color={palette.onInverse} maxFontSizeMultiplier={1}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.stepText}>
            <AppText variant="label">{action[language]}</AppText>
            {detail && <AppText isMuted>{detail[language]}</AppText>}
          </View>
        </View>
      ))}
      {caution && <Notice tone="fair" title={caution[language]} />}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inverse,
  },
  stepText: { flex: 1, justifyContent: 'center' },
}));
