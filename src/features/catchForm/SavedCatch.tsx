import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { assessCatch, type CatchOutcome } from '../../lib/catches/assessCatch';
import type { Catch } from '../../lib/catches/catch';
import type { HapticPattern } from '../../services/Haptics';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ColumnRow } from '../../ui/ColumnRow';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { formatCatchWeight, getSpeciesName } from '../catches/catchLabels';
import { LimitTracker } from '../catches/LimitTracker';
import { useCatchRuleData } from '../catches/useCatchRuleData';
import { SpeciesThumbnail } from '../species/SpeciesThumbnail';
import { CatchFindings } from './CatchFindings';

const OUTCOME_HAPTICS: Record<CatchOutcome, HapticPattern> = {
  clear: 'success',
  unconfirmed: 'selection',
  flagged: 'error',
};
const THUMBNAIL_WIDTH = 200;

interface SavedCatchProps {
  record: Catch;
  onEdit: () => void;
  onAddAnother: (() => void) | undefined;
}

export function SavedCatch({ record, onEdit, onAddAnother }: SavedCatchProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const log = useStore(useStores().catchLog);
  const ruleData = useCatchRuleData();
  const { warnings, isWithinLimit, outcome } = assessCatch(
    record,
    findSpecies(record.speciesId),
    log,
    ruleData,
  );
  // The buttons replace Save, so the second tap of a double tap would dismiss the verdict unread.
  const areButtonsDisabled = useDoubleTapGuard();
  const tracker = <LimitTracker timeMs={record.caughtAtMs} />;

  useEffect(() => {
    haptics.play(OUTCOME_HAPTICS[outcome]);
    AccessibilityInfo.announceForAccessibility(t('catchForm.savedTitle'));
  }, [haptics, outcome, t]);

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
        {outcome !== 'clear' && (
          <Button
            isCompact
            variant="text"
            icon="pencil-outline"
            label={t('catchForm.editTitle')}
            onPress={onEdit}
          />
        )}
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
