import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useServices } from '../../hooks/useServices';
import { useSpots } from '../../hooks/useSpots';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { serializeCatchCsv } from '../../lib/catches/catchCsv';
import { getSpotName } from '../../lib/catches/catchLocation';
import { getDayKey } from '../../lib/time/cyprusTime';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { UnreadableNotice } from './UnreadableNotice';

/** Stays open under the share sheet, which iOS cannot present while a modal is closing. */
export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, nameLanguage } = useI18n();
  const { clock, shareSheet } = useServices();
  const catches = useStore(useStores().catchLog, (state) => state.catches);
  const spots = useSpots();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareCsv(includesCoordinates: boolean): Promise<void> {
    setStatus('sharing');
    try {
      await shareSheet.shareFile({
        name: `bounatsa-catches-${getDayKey(clock.getNowMs())}.csv`,
        mimeType: 'text/csv',
        content: serializeCatchCsv(catches, {
          includesCoordinates,
          findSpecies,
          getSpotName: (record) => getSpotName(record, spots, nameLanguage),
        }),
      });
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet title={t('log.export.title')} onClose={onClose}>
      <AppText isMuted>{t('log.export.body', { count: catches.length })}</AppText>
      <UnreadableNotice />
      {status === 'failed' && (
        <Notice tone="poor" title={t('log.export.failed')} body={t('log.export.failedBody')} />
      )}
      <Button
        icon="export-variant"
        label={t('log.export.csv')}
        disabled={status === 'sharing'}
        onPress={() => shareCsv(false)}
      />
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('log.export.withCoordinates')}
        disabled={status === 'sharing'}
        onPress={() => shareCsv(true)}
      />
      <AppText variant="caption" isMuted isCentered>
        {t('log.export.coordinatesHint')}
      </AppText>
    </Sheet>
  );
}
