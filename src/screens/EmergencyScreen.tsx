import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTACTS } from '../data/contacts';
import { ContactList } from '../features/emergency/ContactList';
import { EmergencyCallButton } from '../features/emergency/EmergencyCallButton';
import { FirstAidGrid } from '../features/emergency/FirstAidGrid';
import { NoSignalAdvice } from '../features/emergency/NoSignalAdvice';
import { PositionCard } from '../features/emergency/PositionCard';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SectionTitle } from '../ui/SectionTitle';
import { StackHeader } from '../ui/StackHeader';

const [RESCUE_CENTRE, ...OTHER_RESCUE_CONTACTS] = CONTACTS.rescue;
const OTHER_CONTACTS = [...OTHER_RESCUE_CONTACTS, ...CONTACTS.emergency.slice(1), ...CONTACTS.police];

/** Reads no stored data, so that it also opens after a storage failure or a crash. */
export function EmergencyScreen(): ReactElement {
  const { t } = useI18n();
  const { toast } = useStores();

  // A toast of the previous screen would cover the coordinates on a small phone.
  useEffect(() => toast.getState().dismissToast(), [toast]);

  return (
    <Screen>
      <StackHeader title={t('emergency.title')} hasSos={false} />
      <ScreenScroll>
        <EmergencyCallButton />
        <ContactList contacts={[RESCUE_CENTRE]} tone="poor" />
        <PositionCard />
        <SectionTitle>{t('emergency.firstAid')}</SectionTitle>
        <FirstAidGrid />
        <SectionTitle>{t('emergency.chamber')}</SectionTitle>
        <ContactList contacts={CONTACTS.chamber} />
        <AppText variant="caption" isMuted style={styles.note}>
          {t('emergency.chamberNote')}
        </AppText>
        <SectionTitle>{t('emergency.noSignal.title')}</SectionTitle>
        <NoSignalAdvice />
        <SectionTitle>{t('emergency.hospitals')}</SectionTitle>
        <ContactList contacts={CONTACTS.hospital} />
        <SectionTitle>{t('emergency.diveMedicine')}</SectionTitle>
        <ContactList contacts={CONTACTS.dive_medicine} />
        <SectionTitle>{t('emergency.otherNumbers')}</SectionTitle>
        <ContactList contacts={OTHER_CONTACTS} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
