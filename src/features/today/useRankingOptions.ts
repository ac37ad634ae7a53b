import { useMemo } from 'react';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import type { RankingOptions } from '../../lib/conditions/ranking';
import { useFavouriteIds } from '../conditions/useFavourites';

export function useRankingOptions(): RankingOptions {
  const nowMs = useNowMs();
  const favouriteIds = useFavouriteIds();
  const { nameLanguage } = useI18n();
  return useMemo(
    () => ({ nowMs, favouriteIds, language: nameLanguage }),
    [nowMs, favouriteIds, nameLanguage],
  );
}
