package account

import (
	"cmp"

	"islamicallone/server/internal/platform/language"
)

type pageText struct {
	Title, Summary                string
	EmailLabel, SendCode          string
	CodeLabel, Delete, StartAgain string
	DeletedTitle, KeptTitle       string
	DeletedItems, KeptItems       []string
	DoneTitle, DoneMessage        string

	messageByCode map[string]string
}

func (text pageText) describeError(code string) string {
	return cmp.Or(text.messageByCode[code], text.messageByCode["internal"])
}

var pageTexts = map[language.Code]pageText{
	language.English: {
		Title:        "Delete account",
		Summary:      "You’ll be signed out everywhere and your posts hidden at once. Your data will be erased within 30 days. This can’t be undone.",
		EmailLabel:   "Email address",
		SendCode:     "Send code",
		CodeLabel:    "Code sent to",
		Delete:       "Delete my account",
		StartAgain:   "Start again",
		DeletedTitle: "What goes",
		KeptTitle:    "What stays",
		DoneTitle:    "Your account is deleted",
		DoneMessage:  "If this address had an account, its data will be erased within 30 days.",
		DeletedItems: []string{
			"Your profile: Name, photo and email address",
			"What you shared: Posts, comments, likes, photos and videos",
		},
		KeptItems: []string{
			"Bookmarks, tasbih, fasts and settings on your phone",
			"Order records: Without your name, phone or address. An open order is cancelled or completed first.",
			"A Premium subscription: It renews until you cancel it in the App Store or Google Play.",
		},
		messageByCode: map[string]string{
			"invalid_email":    "Enter an address such as name@example.com.",
			"incorrect_code":   "That code isn’t right. Check the latest email.",
			"code_expired":     "That code no longer works. Ask for a new one.",
			"too_many_codes":   "You’ve asked for several codes. Try again in an hour.",
			"sign_in_locked":   "Too many wrong codes. Try again tomorrow.",
			"mail_unavailable": "We couldn’t send the email. Check the address, or try again later.",
			"internal":         "We had a problem on our side. Try again later.",
		},
	},
	language.Bangla: {
		Title:        "অ্যাকাউন্ট মুছুন",
		Summary:      "সব ডিভাইস থেকে সাইন আউট হবেন এবং আপনার পোস্ট সঙ্গে সঙ্গে লুকানো হবে। ৩০ দিনের মধ্যে আপনার তথ্য মুছে ফেলা হবে। এটি আর ফেরানো যাবে না।",
		EmailLabel:   "ইমেইল ঠিকানা",
		SendCode:     "কোড পাঠান",
		CodeLabel:    "কোড পাঠানো হয়েছে:",
		Delete:       "আমার অ্যাকাউন্ট মুছুন",
		StartAgain:   "আবার শুরু করুন",
		DeletedTitle: "যা মুছে যাবে",
		KeptTitle:    "যা থাকবে",
		DoneTitle:    "আপনার অ্যাকাউন্ট মুছে ফেলা হয়েছে",
		DoneMessage:  "এই ঠিকানায় অ্যাকাউন্ট থাকলে ৩০ দিনের মধ্যে তার তথ্য মুছে যাবে।",
		DeletedItems: []string{
			"আপনার প্রোফাইল: নাম, ছবি ও ইমেইল ঠিকানা",
			"যা শেয়ার করেছেন: পোস্ট, মন্তব্য, লাইক, ছবি ও ভিডিও",
		},
		KeptItems: []string{
			"আপনার ফোনে থাকা বুকমার্ক, তাসবিহ, রোজা ও সেটিংস",
			"অর্ডারের রেকর্ড: আপনার নাম, ফোন ও ঠিকানা ছাড়া। চলমান অর্ডার আগে বাতিল বা সম্পন্ন করা হবে।",
			"প্রিমিয়াম সাবস্ক্রিপশন: App Store বা Google Play থেকে বাতিল না করা পর্যন্ত এটি নবায়ন হতে থাকবে।",
		},
		messageByCode: map[string]string{
			"invalid_email":    "name@example.com-এর মতো একটি ঠিকানা লিখুন।",
			"incorrect_code":   "কোডটি সঠিক নয়। সর্বশেষ ইমেইলটি দেখুন।",
			"code_expired":     "কোডটি আর কাজ করছে না। নতুন কোড নিন।",
			"too_many_codes":   "বেশ কয়েকবার কোড চাওয়া হয়েছে। এক ঘণ্টা পর চেষ্টা করুন।",
			"sign_in_locked":   "অনেকবার ভুল কোড দেওয়া হয়েছে। আগামীকাল চেষ্টা করুন।",
			"mail_unavailable": "ইমেইল পাঠানো যায়নি। ঠিকানাটি দেখুন, অথবা পরে চেষ্টা করুন।",
			"internal":         "আমাদের দিকে একটি সমস্যা হয়েছে। পরে আবার চেষ্টা করুন।",
		},
	},
	language.Arabic: {
		Title:        "حذف الحساب",
		Summary:      "يُسجَّل خروجك من كل الأجهزة وتُخفى منشوراتك فورًا، وتُمحى بياناتك خلال ٣٠ يومًا. لا يمكن التراجع عن ذلك.",
		EmailLabel:   "البريد الإلكتروني",
		SendCode:     "إرسال الرمز",
		CodeLabel:    "الرمز المرسل إلى",
		Delete:       "احذف حسابي",
		StartAgain:   "البدء من جديد",
		DeletedTitle: "ما يُحذف",
		KeptTitle:    "ما يبقى",
		DoneTitle:    "تم حذف حسابك",
		DoneMessage:  "إن كان لهذا البريد حساب فستُمحى بياناته خلال ٣٠ يومًا.",
		DeletedItems: []string{
			"ملفك الشخصي: الاسم والصورة والبريد الإلكتروني",
			"مشاركاتك: المنشورات والتعليقات والإعجابات والصور والمقاطع",
		},
		KeptItems: []string{
			"العلامات والتسبيح والصيام والإعدادات على هاتفك",
			"سجل الطلبات: دون اسمك أو هاتفك أو عنوانك. يُلغى الطلب الجاري أو يُكمل أولًا.",
			"الاشتراك المميز: يتجدد حتى تلغيه من App Store أو Google Play.",
		},
		messageByCode: map[string]string{
			"invalid_email":    "أدخل بريدًا مثل name@example.com",
			"incorrect_code":   "الرمز غير صحيح. راجع آخر رسالة.",
			"code_expired":     "لم يعد الرمز صالحًا. اطلب رمزًا جديدًا.",
			"too_many_codes":   "طلبت رموزًا كثيرة. حاول بعد ساعة.",
			"sign_in_locked":   "رموز خاطئة كثيرة. حاول غدًا.",
			"mail_unavailable": "تعذّر إرسال الرسالة. تحقق من البريد أو حاول لاحقًا.",
			"internal":         "حدث خلل لدينا. حاول لاحقًا.",
		},
	},
	language.Turkish: {
		Title:        "Hesabı sil",
		Summary:      "Tüm cihazlarda oturumunuz kapanır ve gönderileriniz hemen gizlenir. Verileriniz 30 gün içinde silinir. Bu işlem geri alınamaz.",
		EmailLabel:   "E-posta adresi",
		SendCode:     "Kod gönder",
		CodeLabel:    "Kod şu adrese gönderildi:",
		Delete:       "Hesabımı sil",
		StartAgain:   "Baştan başla",
		DeletedTitle: "Silinecekler",
		KeptTitle:    "Kalacaklar",
		DoneTitle:    "Hesabınız silindi",
		DoneMessage:  "Bu adrese ait bir hesap varsa verileri 30 gün içinde silinecek.",
		DeletedItems: []string{
			"Profiliniz: Ad, fotoğraf ve e-posta adresi",
			"Paylaşımlarınız: Gönderiler, yorumlar, beğeniler, fotoğraflar ve videolar",
		},
		KeptItems: []string{
			"Telefonunuzdaki yer imleri, tesbih, oruçlar ve ayarlar",
			"Sipariş kayıtları: Adınız, telefonunuz ve adresiniz olmadan. Açık sipariş önce iptal edilir veya tamamlanır.",
			"Premium aboneliği: App Store veya Google Play’den iptal edene kadar yenilenir.",
		},
		messageByCode: map[string]string{
			"invalid_email":    "name@example.com gibi bir adres girin.",
			"incorrect_code":   "Kod doğru değil. En son e-postayı kontrol edin.",
			"code_expired":     "Bu kod artık geçerli değil. Yeni kod isteyin.",
			"too_many_codes":   "Çok sayıda kod istediniz. Bir saat sonra deneyin.",
			"sign_in_locked":   "Çok fazla yanlış kod girildi. Yarın yeniden deneyin.",
			"mail_unavailable": "E-posta gönderilemedi. Adresi kontrol edin veya daha sonra deneyin.",
			"internal":         "Bizden kaynaklanan bir sorun oluştu. Daha sonra yeniden deneyin.",
		},
	},
}
