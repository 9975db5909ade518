package auth

import (
	"fmt"

	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/platform/mail"
)

// The code keeps Latin digits in every language, so that phones offer it for autofill.
var codeTemplates = map[language.Code]mail.Message{
	language.English: {
		Subject: "Your Islamic All One code",
		Body:    "Assalamu alaikum,\n\nYour code is %s\n\nIt works once, for 10 minutes. Don't share it with anyone.\nIf you didn't ask for it, you can ignore this email.\n",
	},
	language.Bangla: {
		Subject: "আপনার Islamic All One কোড",
		Body:    "আসসালামু আলাইকুম,\n\nআপনার কোড %s\n\nকোডটি ১০ মিনিটের মধ্যে একবারই ব্যবহার করা যাবে। এটি কাউকে জানাবেন না।\nআপনি কোড না চেয়ে থাকলে এই ইমেইলটি উপেক্ষা করুন।\n",
	},
	language.Arabic: {
		Subject: "رمزك في Islamic All One",
		Body:    "السلام عليكم،\n\nرمزك هو %s\n\nيصلح الرمز لمرة واحدة خلال ١٠ دقائق. لا تشاركه مع أحد.\nإن لم تطلبه فتجاهل هذه الرسالة.\n",
	},
	language.Turkish: {
		Subject: "Islamic All One kodunuz",
		Body:    "Selamün aleyküm,\n\nKodunuz: %s\n\nKod 10 dakika içinde bir kez kullanılabilir. Kimseyle paylaşmayın.\nBu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.\n",
	},
}

func newCodeMessage(email, code string, mailLanguage language.Code) mail.Message {
	template := codeTemplates[mailLanguage]
	return mail.Message{To: email, Subject: template.Subject, Body: fmt.Sprintf(template.Body, code)}
}
