import type { Language } from '@klarzeit/common';

/**
 * One sheet mixes languages, while the console loads only its own, so these texts are not in
 * locales/. The second step quotes the label of the phone app's scan button.
 */
export const cardTextsByLanguage: Record<Language, { steps: string[]; warning: string }> = {
  de: {
    steps: [
      'Öffnen Sie die App Klarzeit.',
      'Tippen Sie auf „QR scannen“.',
      'Scannen Sie diese Karte oder tippen Sie den Code ein.',
    ],
    warning: 'Nur für Sie. Bitte nicht weitergeben.',
  },
  tr: {
    steps: [
      'Klarzeit uygulamasını açın.',
      '“QR tara” düğmesine dokunun.',
      'Bu kartı tarayın veya kodu yazın.',
    ],
    warning: 'Yalnızca size özeldir. Kimseyle paylaşmayın.',
  },
  pl: {
    steps: [
      'Otwórz aplikację Klarzeit.',
      'Naciśnij „Skanuj QR”.',
      'Zeskanuj tę kartę lub wpisz kod.',
    ],
    warning: 'Kod osobisty. Proszę go nie udostępniać.',
  },
  ro: {
    steps: [
      'Deschideți aplicația Klarzeit.',
      'Apăsați „Scanați QR”.',
      'Scanați acest card sau introduceți codul.',
    ],
    warning: 'Doar pentru dvs. Nu îl dați altcuiva.',
  },
  ar: {
    steps: ['افتح تطبيق Klarzeit.', 'اضغط على «مسح رمز QR».', 'امسح هذه البطاقة أو اكتب الرمز.'],
    warning: 'هذا الرمز لك وحدك. لا تعطه لأحد.',
  },
  bg: {
    steps: [
      'Отворете приложението Klarzeit.',
      'Натиснете „Сканирай QR“.',
      'Сканирайте тази карта или въведете кода.',
    ],
    warning: 'Само за Вас. Не го давайте на други.',
  },
  en: {
    steps: ['Open the Klarzeit app.', 'Tap “Scan QR”.', 'Scan this card, or type the code.'],
    warning: 'For you only. Please do not pass it on.',
  },
  ru: {
    steps: [
      'Откройте приложение Klarzeit.',
      'Нажмите «Сканировать QR».',
      'Отсканируйте эту карточку или введите код.',
    ],
    warning: 'Только для вас. Никому не передавайте.',
  },
  uk: {
    steps: [
      'Відкрийте застосунок Klarzeit.',
      'Натисніть «Сканувати QR».',
      'Відскануйте цю картку або введіть код.',
    ],
    warning: 'Лише для вас. Нікому не передавайте.',
  },
};
