import type { ReactElement } from 'react';

import { useI18n } from '../i18n/I18nContext';
import { usePalette } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" size={22} color={palette.textMuted} />}
      trailing={
        value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            label={t('common.clearSearch')}
            color={palette.textMuted}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
