import { LANGUAGES } from '../../domain/language';
import { loadMessages } from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  // A plural form may spell its count as a word, as Arabic does for one and two.
  const names = [...message.matchAll(/{{(\w+)}}/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishMessages = new Map(flattenMessages(loadMessages('en')));

describe.each(LANGUAGES)('%s messages', (language) => {
  const messages = flattenMessages(loadMessages(language));

  test('have every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('use the placeholders of the English message', () => {
    const mismatches = messages.filter(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return listPlaceholders(message).join() !== listPlaceholders(englishMessage).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('are not empty', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
