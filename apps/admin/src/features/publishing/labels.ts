import type { DuaOccasion, HADITH_COLLECTIONS, HadithTopic } from '@islamic-all-one/content';

export const COLLECTION_LABELS: Record<(typeof HADITH_COLLECTIONS)[number], string> = {
  bukhari: 'Sahih al-Bukhari',
  muslim: 'Sahih Muslim',
  abudawud: 'Sunan Abi Dawud',
  tirmidhi: 'Jami at-Tirmidhi',
  nasai: 'Sunan an-Nasai',
  ibnmajah: 'Sunan Ibn Majah',
};

export const TOPIC_LABELS: Record<HadithTopic, string> = {
  faith: 'Faith',
  prayer: 'Prayer',
  'fasting-and-hajj': 'Fasting and Hajj',
  knowledge: 'Quran and knowledge',
  remembrance: 'Dhikr and dua',
  character: 'Character',
  family: 'Family',
  community: 'Living together',
  'charity-and-work': 'Charity and work',
  patience: 'Patience and the Hereafter',
  general: 'More hadith',
};

export const OCCASION_LABELS: Record<DuaOccasion, string> = {
  morning: 'Morning adhkar',
  evening: 'Evening adhkar',
  sleep: 'Sleep and waking',
  prayer: 'Azan and prayer',
  fasting: 'Fasting and iftar',
  food: 'Food and drink',
  'daily-life': 'Daily life',
  travel: 'Travel and Hajj',
  hardship: 'Worry and hardship',
  illness: 'Illness and loss',
  family: 'Family',
  forgiveness: 'Forgiveness',
  guidance: 'Guidance and all good',
};
