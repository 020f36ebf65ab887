import { getTextDirection, languages, matchLanguage, type Language } from '@klarzeit/common';
import { setLanguageState } from '../store/languageSlice';
import { reportError, type AppContext } from './context';
import { storageKeys } from './storageKeys';

function applyLanguage({ device, store }: AppContext, language: Language, isChosen: boolean): void {
  device.layout.setDirection(getTextDirection(language));
  store.dispatch(setLanguageState({ language, isChosen }));
}

export async function restoreLanguage(context: AppContext): Promise<void> {
  const deviceLanguage = matchLanguage(context.device.getLocaleTags());
  // If the storage fails, the error appears in the device's language.
  context.store.dispatch(setLanguageState({ language: deviceLanguage, isChosen: false }));
  const storedValue = await context.device.storage.getItem(storageKeys.language);
  const chosenLanguage = languages.find(language => language === storedValue);
  applyLanguage(context, chosenLanguage ?? deviceLanguage, chosenLanguage !== undefined);
}

/** The running app switches even if the choice cannot be stored. */
export async function chooseLanguage(context: AppContext, language: Language): Promise<void> {
  applyLanguage(context, language, true);
  try {
    await context.device.storage.setItem(storageKeys.language, language);
  } catch (error) {
    reportError(context, error);
  }
}
