import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import {
  buildBreathTable,
  DEFAULT_BEST_HOLD_S,
  getLongestHoldS,
  getTotalDurationS,
  getTotalHoldS,
  TABLE_KINDS,
  type Round,
  type TableConfig,
} from '../../lib/timer/breathTable';
import { formatTimerDuration } from '../../lib/timer/duration';
import { tableFormSchema } from '../../lib/timer/tableForm';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DryTrainingSheet } from './DryTrainingSheet';
import { LockedScreenNotice } from './LockedScreenNotice';
import { ParameterStepper } from './ParameterStepper';
import { RoundsPreview } from './RoundsPreview';
import { SaveFailureNotice } from './SaveFailureNotice';
import { StatsHero } from './StatsHero';
import { TableWarningNotice } from './TableWarningNotice';
import { useTableForm } from './useTableForm';

const CUSTOM_PARAMETERS = ['roundCount', 'holdS', 'recoveryS'] as const;

export function TimerSetup(): ReactElement {
  const { t } = useI18n();
  const { timer } = useStores();
  const { control, handleSubmit, setValue } = useTableForm();
  const [submittedConfig, setSubmittedConfig] = useState<TableConfig | null>(null);
  const kind = useWatch({ control, name: 'kind' });
  const { data: config } = tableFormSchema.safeParse(useWatch({ control }));
  const rounds = config && buildBreathTable(config).rounds;

  function formatStatistic(getDurationS: (rounds: readonly Round[]) => number): string {
    return rounds ? formatTimerDuration(getDurationS(rounds)) : '—';
  }

  function openNotice(validConfig: TableConfig): void {
    Keyboard.dismiss();
    setSubmittedConfig(validConfig);
  }

  return (
    <>
      <ScreenScroll keyboardDismissMode="on-drag">
        <SaveFailureNotice />
        <StatsHero
          headline={{ label: t('timer.totalTime'), value: formatStatistic(getTotalDurationS) }}
          details={[
            { label: t('timer.longestHold'), value: formatStatistic(getLongestHoldS) },
            { label: t('timer.totalHold'), value: formatStatistic(getTotalHoldS) },
          ]}
        />
        <SegmentedControl
          label={t('timer.table')}
          options={TABLE_KINDS.map((value) => ({ value, label: t(`timer.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => setValue('kind', value)}
        />
        <AppText variant="caption" isMuted isCentered>
          {t(`timer.kindDescriptions.${kind}`)}
        </AppText>
        <ListCard>
          {kind === 'custom' &&
            CUSTOM_PARAMETERS.map((parameter) => (
              <ParameterStepper key={parameter} control={control} parameter={parameter} />
            ))}
          <ParameterStepper
            control={control}
            parameter="bestHoldS"
            emptyHint={
              kind === 'custom'
                ? t('timer.optional')
                : t('timer.assumedBestHold', { duration: formatTimerDuration(DEFAULT_BEST_HOLD_S) })
            }
          />
        </ListCard>
        {config && <TableWarningNotice config={config} />}
        {rounds && <RoundsPreview rounds={rounds} />}
        <LockedScreenNotice />
      </ScreenScroll>
      <ScreenFooter>
        <Button icon="play" label={t('timer.start')} onPress={() => void handleSubmit(openNotice)()} />
      </ScreenFooter>
      {submittedConfig && (
        <DryTrainingSheet
          config={submittedConfig}
          onConfirm={() => void timer.getState().startSession(submittedConfig)}
          onClose={() => setSubmittedConfig(null)}
        />
      )}
    </>
  );
}
