import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTACTS } from '../data/contacts';
import { RULE_SECTIONS } from '../data/ruleSections';
import { ContactList } from '../features/emergency/ContactList';
import { KeyFigures } from '../features/rules/KeyFigures';
import { RulesDisclaimer } from '../features/rules/RulesDisclaimer';
import { RuleSectionContent } from '../features/rules/RuleSectionContent';
import { useI18n } from '../i18n/I18nContext';
import type { RuleSection } from '../lib/rules/ruleSection';
import { SPACING } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SectionTitle } from '../ui/SectionTitle';
import { StackHeader } from '../ui/StackHeader';

export function RulesScreen(): ReactElement {
  const { t, language } = useI18n();
  const [selectedSection, setSelectedSection] = useState<RuleSection | null>(null);

  return (
    <Screen>
      <StackHeader title={t('rules.title')} />
      <View style={styles.filters}>
        <ChipRow>
          <Chip
            label={t('common.all')}
            isSelected={!selectedSection}
            onPress={() => setSelectedSection(null)}
          />
          {RULE_SECTIONS.map((section) => (
            <Chip
              key={section.id}
              label={section.title[language]}
              isSelected={section === selectedSection}
              onPress={() => setSelectedSection(section)}
            />
          ))}
        </ChipRow>
      </View>
      {/* The key resets the scroll offset when the selection changes. */}
      <ScreenScroll key={selectedSection?.id}>
        {!selectedSection && <KeyFigures />}
        <RulesDisclaimer />
        {(selectedSection ? [selectedSection] : RULE_SECTIONS).map((section) => (
          <RuleSectionContent key={section.id} section={section} />
        ))}
        <SectionTitle>{t('rules.contactTitle')}</SectionTitle>
        <ContactList contacts={CONTACTS.fisheries} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
