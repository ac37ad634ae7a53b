import { EL_MESSAGES } from '../../src/i18n/el/messages';
import { EN_MESSAGES } from '../../src/i18n/en/messages';

const PLACEHOLDER_PATTERN = /%\{\w+\}/g;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(PLACEHOLDER_PATTERN))]),
  );
}

describe('the Greek messages', () => {
  it('have the keys and placeholders of the English ones', () => {
    expect(listPlaceholdersByKey(EL_MESSAGES)).toEqual(listPlaceholdersByKey(EN_MESSAGES));
  });

  it('leave no English phrase untranslated', () => {
    const untranslatedMessages = flattenMessages(EL_MESSAGES).filter(
      ([, text]) =>
        !/\p{Script=Greek}/u.test(text) && /[a-z]{2} [a-z]{2}/.test(text.replace(PLACEHOLDER_PATTERN, '')),
    );

    expect(untranslatedMessages).toEqual([]);
  });
});
