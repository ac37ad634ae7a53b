import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { formatBagLimit, formatClosedSeasons } from './formatLimits';
import { formatMinSize } from './formatMinSize';
import { PROHIBITION_APPEARANCE } from './speciesAppearance';

function SizeRuleRow({ species }: { species: Species }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { minSizeCm, lengthMeasure, isMinSizeUnconfirmed } = species;

  if (minSizeCm === null) {
    return (
      <ListRow
        icon="scale-balance"
        tone="neutral"
        title={t('species.rules.noMinimum')}
        subtitle={t('species.rules.noMinimumBody')}
      />
    );
  }
  const instruction = t(`species.rules.measure.${lengthMeasure}`);
  return (
    <ListRow
      icon="ruler"
      title={t(`species.rules.minimum.${lengthMeasure}`, { length: formatMinSize(minSizeCm, i18n) })}
      subtitle={
        isMinSizeUnconfirmed ? `${instruction} ${t('species.rules.minimumUnconfirmed')}` : instruction
      }
    />
  );
}

export function SpeciesRules({ species }: { species: Species }): ReactElement {
  const i18n = useI18n();
  const { t, language } = i18n;
  const navigation = useAppNavigation();
  const { dailyBagLimit, closedSeasons, ruleNote } = species;

  return (
    <>
      <SectionTitle>{t('species.rules.title')}</SectionTitle>
      <ListCard>
        {species.isProtected && (
          <ListRow
            {...PROHIBITION_APPEARANCE.protected}
            title={t('species.rules.protected')}
            subtitle={t('species.rules.protectedBody')}
          />
        )}
        {species.isSpearingUnconfirmed && (
          <ListRow
            {...PROHIBITION_APPEARANCE.spearingUnconfirmed}
            title={t('species.rules.spearingUnconfirmed')}
            subtitle={t('species.rules.spearingUnconfirmedBody')}
          />
        )}
        {closedSeasons.length > 0 && (
          <ListRow
            {...PROHIBITION_APPEARANCE.closedSeason}
            title={formatClosedSeasons(closedSeasons, i18n)}
          />
        )}
        {dailyBagLimit && <ListRow icon="fish" tone="fair" title={formatBagLimit(dailyBagLimit, i18n)} />}
        {!species.isProtected && <SizeRuleRow species={species} />}
        {ruleNote && (
          <ListRow
            icon="alert-circle-outline"
            tone="fair"
            title={t('species.rules.note')}
            subtitle={ruleNote[language]}
          />
        )}
        {species.isInvasive && (
          <ListRow
            icon="earth"
            tone="invasive"
            title={t('species.rules.invasive')}
            subtitle={t('species.rules.invasiveBody')}
          />
        )}
        <ListRow
          icon="book-open-variant"
          title={t('species.rules.all')}
          onPress={() => navigation.navigate('Rules')}
        />
      </ListCard>
    </>
  );
}
