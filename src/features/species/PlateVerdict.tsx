import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from '../../ui/AppText';
import { DANGER_APPEARANCE, PROHIBITION_APPEARANCE } from './speciesAppearance';
import { formatMinSize } from './formatMinSize';
import { MinimumSizeBar } from './MinimumSizeBar';
import { PlateBanner } from './PlateBanner';
import { useProhibition } from './useProhibition';

interface PlateVerdictProps {
  species: Species;
  subjectWidthRatio: number;
}

/** The most important fact about a species: a prohibition, then poison, then the minimum size. */
export function PlateVerdict({ species, subjectWidthRatio }: PlateVerdictProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const palette = usePalette();
  const prohibition = useProhibition(species);

  if (prohibition) {
    return (
      <PlateBanner label={t(`species.verdicts.${prohibition}`)} {...PROHIBITION_APPEARANCE[prohibition]} />
    );
  }
  if (species.dangers.includes('poisonous')) {
    return <PlateBanner label={t('species.verdicts.poisonous')} {...DANGER_APPEARANCE.poisonous} />;
  }
  if (species.minSizeCm !== null) {
    const length = formatMinSize(species.minSizeCm, i18n);
    return (
      <MinimumSizeBar label={t('species.verdicts.minimumSize', { length })} widthRatio={subjectWidthRatio} />
    );
  }
  return (
    <AppText variant="label" color={palette.onPlate} isCentered>
      {t('species.verdicts.noMinimum')}
    </AppText>
  );
}
