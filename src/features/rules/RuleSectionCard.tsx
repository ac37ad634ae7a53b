import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { RuleSection } from '../../lib/rules/ruleSection';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { RULE_SECTION_ICONS } from './ruleSectionIcons';

interface RuleSectionCardProps extends PropsWithChildren {
  section: RuleSection;
}

/** `children` holds an action, if there is one. */
export function RuleSectionCard({ section, children }: RuleSectionCardProps): ReactElement {
  const { language } = useI18n();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={RULE_SECTION_ICONS[section.id]} size={44} />
        <View style={styles.text}>
          <AppText variant="overline" role="heading" isMuted>
            {section.title[language]}
          </AppText>
          <AppText variant="heading">{section.headline[language]}</AppText>
        </View>
      </View>
      {section.points.map((point) => (
        <View key={point.en} style={styles.point}>
          <AppText aria-hidden isMuted>
            •
          </AppText>
          <AppText style={styles.text}>{point[language]}</AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  point: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
