import type { Language } from '../src/domain/language';

/** The widget's name and description in the system's widget gallery. */
export const WIDGET_TEXTS: Record<Language, { label: string; description: string }> = {
  en: { label: 'Prayer times', description: 'The next prayer and today’s times' },
  bn: { label: 'নামাজের সময়', description: 'পরবর্তী নামাজ ও আজকের সময়সূচি' },
  ar: { label: 'مواقيت الصلاة', description: 'الصلاة القادمة ومواقيت اليوم' },
  tr: { label: 'Namaz vakitleri', description: 'Sıradaki namaz ve bugünün vakitleri' },
};

/** The names of the Android string resources that hold `WIDGET_TEXTS`. */
export const WIDGET_RESOURCE_NAMES = { label: 'widget_label', description: 'widget_description' };
