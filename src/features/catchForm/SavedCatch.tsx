import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RULE_PARAMS } from '../../data/ruleParams';
import { findSpecies } from '../../data/species/speciesCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { assessCatch } from '../../lib/catches/assessCatch';
import type { Catch } from '../../lib/catches/catch';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ColumnRow } from '../../ui/ColumnRow';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { formatCatchWeight, getSpeciesName } from '../catches/catchLabels';
import { LimitTracker } from '../catches/LimitTracker';
import { SpeciesThumbnail } from '../species/SpeciesThumbnail';
import { CatchFindings } from './CatchFindings';

/** The buttons replace Save, so the second tap of a double tap would dismiss the verdict unread. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const THUMBNAIL_WIDTH = 200;

interface SavedCatchProps {
  record: Catch;
  onAddAnother: (() => void) | undefined;
}

export function SavedCatch({ record, onAddAnother }: SavedCatchProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const log = useStore(useStores().catchLog);
  const { warnings, isWithinLimit, isAllClear } = assessCatch(
    record,
    findSpecies(record.speciesId),
    log,
    RULE_PARAMS,
  );
  const [areButtonsDisabled, setAreButtonsDisabled] = useState(true);
  const tracker = <LimitTracker timeMs={record.caughtAtMs} />;

  useEffect(() => {
    haptics.play(isAllClear ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(t('catchForm.savedTitle'));
    const timeout = setTimeout(() => setAreButtonsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [haptics, isAllClear, t]);

  return (
    <>
      <ScreenScroll>
        <View style={styles.fish}>
          <SpeciesThumbnail speciesId={record.speciesId} width={THUMBNAIL_WIDTH} />
          <View>
            <AppText variant="heading" isCentered>
              {getSpeciesName(record.speciesId, i18n)}
            </AppText>
            <AppText
              isMuted
              isCentered
            >{`${i18n.formatFishLength(record.lengthMm)} · ${formatCatchWeight(record, i18n)}`}</AppText>
          </View>
        </View>
        {!isWithinLimit && tracker}
        <CatchFindings record={record} warnings={warnings} />
        {isWithinLimit && tracker}
      </ScreenScroll>
      <ScreenFooter>
        <ColumnRow>
          {onAddAnother && (
            <Button
              variant="secondary"
              label={t('catchForm.addAnother')}
              disabled={areButtonsDisabled}
              onPress={onAddAnother}
            />
          )}
          <Button
            label={t('common.done')}
            disabled={areButtonsDisabled}
            onPress={() => navigation.goBack()}
          />
        </ColumnRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fish: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
});
