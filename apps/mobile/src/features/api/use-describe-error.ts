import { ApiError } from '@islamic-all-one/api-client';
import { useCallback } from 'react';
import type { Language } from '../../domain/language';
import { useLocalization } from '../../i18n';
import { loadMessages } from '../../i18n/locales';

function findCodeMessage(code: string, language: Language): string | undefined {
  const localeFiles: object[] = Object.values(loadMessages(language));
  return localeFiles
    .flatMap((file) => ('apiErrors' in file ? Object.entries<string>(Object(file.apiErrors)) : []))
    .find(([messageCode]) => messageCode === code)?.[1];
}

/**
 * Returns a function that describes a failed request in the user's language.
 * Each feature translates its own codes under `apiErrors` in its locale file.
 */
export function useDescribeError(): (error: unknown) => string {
  const { t, language } = useLocalization();
  return useCallback(
    (error) =>
      (error instanceof ApiError && findCodeMessage(error.code, language)) ||
      t('common.actionFailed'),
    [t, language],
  );
}
