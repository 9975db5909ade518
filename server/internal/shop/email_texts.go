package shop

import "islamicallone/server/internal/platform/language"

type emailTexts struct {
	greeting      string
	deliveryLabel string
	totalLabel    string
	trackingLabel string
	contactLabel  string
	// Each headline is a format string for the order's number.
	headlineByStatus    map[Status]string
	explanationByStatus map[Status]string
}

var emailTextsByLanguage = map[language.Code]emailTexts{
	language.English: {
		greeting:      "Assalamu alaikum,",
		deliveryLabel: "Delivery",
		totalLabel:    "Total",
		trackingLabel: "Tracking number",
		contactLabel:  "Questions",
		headlineByStatus: map[Status]string{
			StatusPlaced:    "We received order #%d",
			StatusConfirmed: "Order #%d is confirmed",
			StatusShipped:   "Order #%d is on its way",
			StatusDelivered: "Order #%d was delivered",
			StatusCancelled: "Order #%d was cancelled",
		},
		explanationByStatus: map[Status]string{
			StatusPlaced:    "You can cancel it in the app until we confirm it.",
			StatusConfirmed: "We are getting it ready.",
			StatusShipped:   "Please have the total ready in cash.",
			StatusDelivered: "Thank you for shopping with us.",
			StatusCancelled: "It will not be delivered, and you pay nothing.",
		},
	},
	language.Bangla: {
		greeting:      "আসসালামু আলাইকুম,",
		deliveryLabel: "ডেলিভারি",
		totalLabel:    "সর্বমোট",
		trackingLabel: "ট্র্যাকিং নম্বর",
		contactLabel:  "যোগাযোগ",
		headlineByStatus: map[Status]string{
			StatusPlaced:    "অর্ডার #%d আমরা পেয়েছি",
			StatusConfirmed: "অর্ডার #%d নিশ্চিত হয়েছে",
			StatusShipped:   "অর্ডার #%d পাঠানো হয়েছে",
			StatusDelivered: "অর্ডার #%d পৌঁছে গেছে",
			StatusCancelled: "অর্ডার #%d বাতিল হয়েছে",
		},
		explanationByStatus: map[Status]string{
			StatusPlaced:    "আমরা নিশ্চিত করার আগ পর্যন্ত অ্যাপ থেকে এটি বাতিল করতে পারবেন।",
			StatusConfirmed: "আমরা এটি প্রস্তুত করছি।",
			StatusShipped:   "অনুগ্রহ করে মোট দাম নগদে প্রস্তুত রাখুন।",
			StatusDelivered: "আমাদের সঙ্গে কেনাকাটার জন্য ধন্যবাদ।",
			StatusCancelled: "এটি পাঠানো হবে না, কোনো টাকাও দিতে হবে না।",
		},
	},
	language.Arabic: {
		greeting:      "السلام عليكم،",
		deliveryLabel: "التوصيل",
		totalLabel:    "الإجمالي",
		trackingLabel: "رقم التتبع",
		contactLabel:  "للاستفسار",
		headlineByStatus: map[Status]string{
			StatusPlaced:    "استلمنا الطلب رقم %d",
			StatusConfirmed: "تم تأكيد الطلب رقم %d",
			StatusShipped:   "الطلب رقم %d في الطريق إليك",
			StatusDelivered: "تم تسليم الطلب رقم %d",
			StatusCancelled: "أُلغي الطلب رقم %d",
		},
		explanationByStatus: map[Status]string{
			StatusPlaced:    "يمكنك إلغاؤه من التطبيق قبل أن نؤكده.",
			StatusConfirmed: "نحن نجهّزه الآن.",
			StatusShipped:   "يُرجى تجهيز المبلغ نقدًا.",
			StatusDelivered: "شكرًا لتسوقك معنا.",
			StatusCancelled: "لن يُوصَّل ولن تدفع شيئًا.",
		},
	},
	language.Turkish: {
		greeting:      "Selamün aleyküm,",
		deliveryLabel: "Teslimat",
		totalLabel:    "Toplam",
		trackingLabel: "Takip numarası",
		contactLabel:  "Sorularınız için",
		headlineByStatus: map[Status]string{
			StatusPlaced:    "#%d numaralı siparişinizi aldık",
			StatusConfirmed: "#%d numaralı siparişiniz onaylandı",
			StatusShipped:   "#%d numaralı siparişiniz yolda",
			StatusDelivered: "#%d numaralı siparişiniz teslim edildi",
			StatusCancelled: "#%d numaralı siparişiniz iptal edildi",
		},
		explanationByStatus: map[Status]string{
			StatusPlaced:    "Biz onaylayana kadar uygulamadan iptal edebilirsiniz.",
			StatusConfirmed: "Siparişinizi hazırlıyoruz.",
			StatusShipped:   "Lütfen toplam tutarı nakit olarak hazırlayın.",
			StatusDelivered: "Bizi tercih ettiğiniz için teşekkürler.",
			StatusCancelled: "Teslim edilmeyecek ve ödeme yapmayacaksınız.",
		},
	},
}
