import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '../../hooks/createFormResolver';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { TableConfig } from '../../lib/timer/breathTable';
import { tableFormSchema, toTableFormValues, type TableFormValues } from '../../lib/timer/tableForm';

/** The table form. Every valid change is stored, so a typed best hold is kept without starting a session. */
export function useTableForm(): UseFormReturn<TableFormValues, unknown, TableConfig> {
  const { t } = useI18n();
  const { tableConfig } = useStores();
  const showToast = useShowToast();
  const form = useForm<TableFormValues, unknown, TableConfig>({
    resolver: createFormResolver(tableFormSchema),
    defaultValues: toTableFormValues(tableConfig.getState().value),
    mode: 'onTouched',
  });

  const saveValues = useEffectEvent((values: TableFormValues) => {
    const { data: config } = tableFormSchema.safeParse(values);
    if (!config) return;
    tableConfig
      .getState()
      .update(() => config)
      .catch(() => showToast({ kind: 'error', message: t('common.saveFailed') }));
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveValues(values) }),
    [form],
  );

  return form;
}
