import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { BackupItems } from '../features/backup/BackupItems';
import { BackupNotice } from '../features/backup/BackupNotice';
import { RestorePreview } from '../features/backup/RestorePreview';
import { useBackup } from '../features/backup/useBackup';
import { useI18n } from '../i18n/I18nContext';
import { usePalette } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroSurface } from '../ui/HeroSurface';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SectionTitle } from '../ui/SectionTitle';
import { SkeletonList } from '../ui/SkeletonList';
import { StackHeader } from '../ui/StackHeader';

export function BackupScreen(): ReactElement {
  const { t } = useI18n();
  const { onHero, onHeroMuted } = usePalette();
  const { userData, status, shareBackup, previewRestore, confirmRestore, cancelRestore } = useBackup();
  const isSharing = status.name === 'sharing';
  const isRestoring = status.name === 'reading' || status.name === 'restoring';
  const data = userData?.data;
  const scroll = useRef<ScrollView>(null);

  // Brings the notice into view.
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [status]);

  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <ScreenScroll ref={scroll}>
        <BackupNotice status={status} />
        <HeroSurface style={styles.hero}>
          <AppText variant="heading" color={onHero}>
            {t('backup.headline')}
          </AppText>
          <AppText color={onHeroMuted}>{t('backup.intro')}</AppText>
        </HeroSurface>
        {userData?.isComplete === false && (
          <Notice tone="fair" title={t('backup.incomplete.title')} body={t('backup.incomplete.body')} />
        )}
        <SectionTitle>{t('backup.contents')}</SectionTitle>
        {data ? (
          <BackupItems
            showsZeroCounts
            counts={{
              catches: data.catches.length,
              ownSpots: data.ownSpots.length,
              favourites: data.favouriteSpotIds.length,
              breathSessions: data.breathSessions.length,
              licence: Number(data.licence.number !== ''),
              settings: Object.keys(data.settings).length,
            }}
          />
        ) : (
          <SkeletonList rowCount={4} />
        )}
        <AppText variant="caption" isMuted isCentered>
          {t('backup.privacy')}
        </AppText>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon="export-variant"
          label={t('backup.create')}
          isBusy={isSharing}
          disabled={isRestoring}
          onPress={shareBackup}
        />
        <Button
          isCompact
          variant="secondary"
          icon="backup-restore"
          label={t('backup.restore')}
          isBusy={isRestoring}
          disabled={isSharing}
          onPress={previewRestore}
        />
      </ScreenFooter>
      {status.name === 'preview' && (
        <RestorePreview
          backup={status.backup}
          plan={status.plan}
          onConfirm={confirmRestore}
          onCancel={cancelRestore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xl },
});
