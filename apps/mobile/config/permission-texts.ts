import type { Language } from '../src/domain/language';

/** The reasons that iOS shows in its permission dialogs. */
export const PERMISSION_TEXTS: Record<
  Language,
  Record<
    | 'NSLocationWhenInUseUsageDescription'
    | 'NSPhotoLibraryUsageDescription'
    | 'NSMotionUsageDescription',
    string
  >
> = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location sets prayer times, the Qibla and Ramadan timings. The mosque search sends it rounded to about 1 km.',
    NSPhotoLibraryUsageDescription: 'Choose photos and videos for your posts and your profile.',
    NSMotionUsageDescription: 'The motion sensors turn the Qibla compass.',
  },
  bn: {
    NSLocationWhenInUseUsageDescription:
      'আপনার অবস্থান থেকে নামাজের সময়, কিবলা ও রমজানের সময়সূচি ঠিক হয়। মসজিদ খোঁজার সময় আনুমানিক অবস্থান (প্রায় ১ কিমি) পাঠানো হয়।',
    NSPhotoLibraryUsageDescription: 'পোস্ট ও প্রোফাইলের জন্য ছবি ও ভিডিও বেছে নিন।',
    NSMotionUsageDescription: 'মোশন সেন্সর দিয়ে কিবলা কম্পাস ঘোরে।',
  },
  ar: {
    NSLocationWhenInUseUsageDescription:
      'يُستخدم موقعك لحساب مواقيت الصلاة والقبلة وأوقات رمضان، ويُرسل عند البحث عن المساجد مقرَّبًا إلى نحو ١ كم.',
    NSPhotoLibraryUsageDescription: 'اختر صورًا ومقاطع لمنشوراتك وملفك الشخصي.',
    NSMotionUsageDescription: 'تحرّك مستشعرات الحركة بوصلة القبلة.',
  },
  tr: {
    NSLocationWhenInUseUsageDescription:
      'Konumunuz namaz vakitlerini, kıbleyi ve imsakiyeyi belirler. Cami aramasında yaklaşık 1 km’ye yuvarlanarak gönderilir.',
    NSPhotoLibraryUsageDescription: 'Gönderileriniz ve profiliniz için fotoğraf ve video seçin.',
    NSMotionUsageDescription: 'Hareket sensörleri kıble pusulasını döndürür.',
  },
};
