import type { ReactElement } from 'react';

import { LICENCE_PORTAL_URL } from '../../data/ruleSections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useI18n } from '../../i18n/I18nContext';
import type { RuleSection } from '../../lib/rules/ruleSection';
import { Button } from '../../ui/Button';
import { MinimumSizeTable } from './MinimumSizeTable';
import { RuleSectionCard } from './RuleSectionCard';
import { SpeciesLimitTable } from './SpeciesLimitTable';

/** A section's card, with the action or table that belongs to it. */
export function RuleSectionContent({ section }: { section: RuleSection }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const openWebPage = useOpenWebPage();

  return (
    <>
      <RuleSectionCard section={section}>
        {section.id === 'licence' && (
          <Button
            isCompact
            role="link"
            variant="secondary"
            icon="open-in-new"
            label={t('rules.applyForLicence')}
            onPress={() => openWebPage(LICENCE_PORTAL_URL)}
          />
        )}
        {section.id === 'closedPlaces' && (
          <Button
            isCompact
            variant="secondary"
            icon="map-outline"
            label={t('rules.openMap')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
          />
        )}
      </RuleSectionCard>
      {section.id === 'catchLimits' && <SpeciesLimitTable />}
      {section.id === 'sizes' && <MinimumSizeTable />}
    </>
  );
}
