import {DESK_LANGUAGES} from '@ongi/rules/accounts/languages';
import {useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button.jsx';
import {signInLanguageChosen, useSession} from '../../store/session.js';
import {space} from '../../theme.js';

const CODES = Object.keys(DESK_LANGUAGES);

/** Lets a desk sign in in Korean. A link's `lang` parameter switches it too. */
export function LanguageSwitch() {
  const dispatch = useDispatch();
  const {user, signInLanguage} = useSession();
  const linked = useRoute().params?.lang;
  useEffect(() => {
    if (CODES.includes(linked)) {
      dispatch(signInLanguageChosen(linked));
    }
  }, [dispatch, linked]);

  const other = CODES.find(code => code !== signInLanguage);
  return user ? null : (
    <Button
      kind="link"
      lang={other}
      label={DESK_LANGUAGES[other]}
      onPress={() => dispatch(signInLanguageChosen(other))}
      style={styles.inset}
    />
  );
}

// An offset, as a margin would push the title off centre.
const styles = StyleSheet.create({inset: {right: space.md}});
