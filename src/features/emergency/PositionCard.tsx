import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { PositionDetails } from './PositionDetails';

export function PositionCard(): ReactElement {
  const { t } = useI18n();
  const showToast = useShowToast();
  const { access, fix, requestAccess } = useStore(useStores().location);
  const isAccessMissing = access === 'undetermined' || access === 'denied' || access === 'services_off';

  useLocationWatch();

  function enableLocation(): void {
    requestAccess().catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  }

  return (
    <Card title={t(fix ? 'emergency.position.title' : 'emergency.position.missingTitle')}>
      {isAccessMissing && <Notice icon="crosshairs-off" title={t(`emergency.position.access.${access}`)} />}
      {!isAccessMissing && !fix && (
        <Notice
          icon="crosshairs-gps"
          title={t('emergency.position.searching.title')}
          body={t('emergency.position.searching.body')}
        />
      )}
      {access && fix ? (
        <PositionDetails access={access} fix={fix} />
      ) : (
        <AppText>{t('emergency.position.describeInstead')}</AppText>
      )}
      {(isAccessMissing || access === 'approximate') && (
        <Button
          isCompact
          label={t(access === 'undetermined' ? 'emergency.position.allow' : 'common.openSettings')}
          onPress={enableLocation}
        />
      )}
    </Card>
  );
}
