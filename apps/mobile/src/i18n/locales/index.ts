/* eslint-disable @typescript-eslint/no-require-imports -- only the active language is evaluated */
import type { Language } from '../../domain/language';
import type englishMessages from './en';

export type Messages = typeof englishMessages;

const LOADERS: Record<Language, () => unknown> = {
  en: () => require('./en') as unknown,
  bn: () => require('./bn') as unknown,
  ar: () => require('./ar') as unknown,
  tr: () => require('./tr') as unknown,
};

/** English defines the keys; a test checks that each other language has the same ones. */
export function loadMessages(language: Language): Messages {
  return (LOADERS[language]() as { default: Messages }).default;
}
