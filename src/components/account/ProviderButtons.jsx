import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {palette, radius, size, space} from '../../theme.js';
import {Tappable} from '../controls/Tappable.jsx';
import {Stack} from '../layout/Layout.jsx';
import {ProblemNotice} from '../states/Notice.jsx';
import {Text} from '../Text.jsx';
import {MethodMark} from './MethodMark.jsx';

const inks = {apple: 'page', kakao: 'kakaoLabel', naver: 'heading'};

/** The buttons of a `useProviderLogin`, each in its provider's colours and wording. */
export function ProviderButtons({login}) {
  const {t} = useTranslation();
  return (
    <Stack gap="sm">
      <ProblemNotice problem={login.problem} />
      {login.usable.map(provider => (
        <Tappable
          key={provider}
          aria-busy={login.running === provider}
          onPress={() => login.start(provider)}
          style={[styles.button, styles[provider]]}>
          {login.running === provider ? (
            <ActivityIndicator aria-hidden color={palette[inks[provider]]} />
          ) : (
            <MethodMark method={provider} color={inks[provider]} />
          )}
          <Text
            variant="large"
            weight="medium"
            color={inks[provider]}
            style={styles.label}>
            {t(`account.signInWith.${provider}`)}
          </Text>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.control,
    padding: space.sm,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    alignItems: 'center',
  },
  apple: {backgroundColor: palette.black},
  kakao: {backgroundColor: palette.kakao},
  naver: {borderWidth: 1, borderColor: palette.fieldBorder},
  label: {flexShrink: 1},
});
