export type QuranServices = object;
