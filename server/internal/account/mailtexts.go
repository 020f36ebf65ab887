package account

import (
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/patch"
)

type mailText struct{ subject, body string }

// mailTranslations holds one mail in every language. The texts are machine-translated.
type mailTranslations map[api.Language]mailText

// compose fills placeholders, given as pairs of name and value. The default language is German.
func (m mailTranslations) compose(request api.MailRequest, placeholders ...string) mail.Message {
	language := api.LanguageDe
	patch.SetValue(&language, request.Language)
	replacer := strings.NewReplacer(placeholders...)
	return mail.Message{
		Recipient: normalizeEmail(request.Email),
		Subject:   replacer.Replace(m[language].subject),
		Body:      replacer.Replace(m[language].body),
	}
}

var resetMails = mailTranslations{
	api.LanguageDe: {"Neues Passwort für Klarzeit",
		"Über diesen Link legen Sie ein neues Passwort fest. Er gilt eine Stunde und nur einmal.\n\n{link}\n\nWenn Sie das nicht angefordert haben, bleibt Ihr Passwort unverändert.\n"},
	api.LanguageEn: {"New password for Klarzeit",
		"Use this link to set a new password. It works once, for one hour.\n\n{link}\n\nIf you didn't ask for this, your password stays as it is.\n"},
	api.LanguageTr: {"Klarzeit için yeni şifre",
		"Bu bağlantıyla yeni bir şifre belirleyebilirsiniz. Bağlantı bir saat geçerlidir ve bir kez kullanılabilir.\n\n{link}\n\nBunu siz istemediyseniz şifreniz değişmez.\n"},
	api.LanguagePl: {"Nowe hasło do Klarzeit",
		"Ten link pozwala ustawić nowe hasło. Jest jednorazowy i ważny przez godzinę.\n\n{link}\n\nJeśli to nie Państwa prośba, hasło pozostanie bez zmian.\n"},
	api.LanguageRo: {"Parolă nouă pentru Klarzeit",
		"Folosiți acest link pentru a seta o parolă nouă. Este valabil o oră și poate fi folosit o singură dată.\n\n{link}\n\nDacă nu ați cerut acest lucru, parola rămâne neschimbată.\n"},
	api.LanguageAr: {"كلمة مرور جديدة لـ Klarzeit",
		"استخدم هذا الرابط لتعيين كلمة مرور جديدة. الرابط صالح لمدة ساعة ولمرة واحدة.\n\n{link}\n\nإذا لم تطلب ذلك، فستبقى كلمة مرورك كما هي.\n"},
	api.LanguageBg: {"Нова парола за Klarzeit",
		"С тази връзка можете да зададете нова парола. Тя важи един час и само веднъж.\n\n{link}\n\nАко не сте поискали това, паролата Ви остава същата.\n"},
	api.LanguageRu: {"Новый пароль для Klarzeit",
		"По этой ссылке можно задать новый пароль. Она действует один час и только один раз.\n\n{link}\n\nЕсли вы этого не запрашивали, ваш пароль останется прежним.\n"},
	api.LanguageUk: {"Новий пароль для Klarzeit",
		"За цим посиланням можна встановити новий пароль. Воно діє одну годину і лише один раз.\n\n{link}\n\nЯкщо ви цього не просили, ваш пароль залишиться без змін.\n"},
}

var invitationMails = mailTranslations{
	api.LanguageDe: {"Einladung zu {company} bei Klarzeit",
		"{manager} lädt Sie ein, {company} in Klarzeit mit zu verwalten. Der Link gilt 7 Tage.\n\n{link}\n"},
	api.LanguageEn: {"Invitation to {company} on Klarzeit",
		"{manager} invites you to help manage {company} in Klarzeit. The link works for 7 days.\n\n{link}\n"},
	api.LanguageTr: {"Klarzeit'ta {company} daveti",
		"{manager} sizi Klarzeit'ta {company} şirketini birlikte yönetmeye davet ediyor. Bağlantı 7 gün geçerlidir.\n\n{link}\n"},
	api.LanguagePl: {"Zaproszenie do firmy {company} w Klarzeit",
		"{manager} zaprasza Państwa do zarządzania firmą {company} w Klarzeit. Link jest ważny przez 7 dni.\n\n{link}\n"},
	api.LanguageRo: {"Invitație la {company} în Klarzeit",
		"{manager} vă invită să administrați {company} în Klarzeit. Linkul este valabil 7 zile.\n\n{link}\n"},
	api.LanguageAr: {"دعوة إلى {company} في Klarzeit",
		"وصلتك دعوة من {manager} للمشاركة في إدارة {company} في Klarzeit. الرابط صالح لمدة 7 أيام.\n\n{link}\n"},
	api.LanguageBg: {"Покана за {company} в Klarzeit",
		"{manager} Ви кани да управлявате {company} в Klarzeit. Връзката важи 7 дни.\n\n{link}\n"},
	api.LanguageRu: {"Приглашение в {company} в Klarzeit",
		"{manager} приглашает вас управлять компанией {company} в Klarzeit. Ссылка действует 7 дней.\n\n{link}\n"},
	api.LanguageUk: {"Запрошення до {company} у Klarzeit",
		"{manager} запрошує вас керувати компанією {company} у Klarzeit. Посилання діє 7 днів.\n\n{link}\n"},
}
