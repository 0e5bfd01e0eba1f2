import {entryOf} from '@ongi/rules/accounts/world';
import {useLanguage} from '../../strings/Language.jsx';

/** The lists have no Korean names, so a Korean reader gets the native one: 대한민국. */
export function useWorldName(list, code) {
  const language = useLanguage();
  return entryOf(list, code)?.[language === 'ko' ? 'native' : 'name'];
}
