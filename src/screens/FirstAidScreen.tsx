import type { ReactElement } from 'react';

import { FIRST_AID } from '../data/firstAid';
import { EmergencyCallButton } from '../features/emergency/EmergencyCallButton';
import { ProcedureCard } from '../features/emergency/ProcedureCard';
import { useI18n } from '../i18n/I18nContext';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenScroll } from '../ui/ScreenScroll';
import { StackHeader } from '../ui/StackHeader';
import type { ScreenProps } from './ScreenProps';

export function FirstAidScreen({ route }: ScreenProps<'FirstAid'>): ReactElement {
  const { t } = useI18n();
  const { topic } = route.params;
  return (
    <Screen>
      <StackHeader title={t(`emergency.topics.${topic}`)} hasSos={false} />
      <ScreenScroll>
        {FIRST_AID[topic].map((procedure) => (
          <ProcedureCard key={procedure.title.en} procedure={procedure} />
        ))}
        <AppText variant="caption" isMuted isCentered>
          {t('emergency.firstAidCaveat')}
        </AppText>
      </ScreenScroll>
      <ScreenFooter>
        <EmergencyCallButton isCompact />
      </ScreenFooter>
    </Screen>
  );
}
