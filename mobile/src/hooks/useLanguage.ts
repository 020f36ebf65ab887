import { useAppSelector, useServices } from './useServices';

export function useLanguage() {
  const { language, isChosen } = useAppSelector(state => state.language);
  return { language, isChosen, setLanguage: useServices().setLanguage };
}
