import { I18n } from 'i18n-js';

import type { Language } from '../lib/text/localizedText';
import { EL_MESSAGES } from './el/messages';
import { EN_MESSAGES } from './en/messages';

/** The `count` parameter selects the form. */
interface PluralMessage {
  one: string;
  other: string;
}

type MessagePaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${MessagePaths<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePaths<typeof EN_MESSAGES>;

/** `parameters` fill the message's `%{name}` placeholders. */
export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

export function createTranslate(language: Language): Translate {
  const i18n = new I18n({ [language]: language === 'el' ? EL_MESSAGES : EN_MESSAGES }, { locale: language });
  return (key, parameters) => i18n.t(key, parameters);
}
