import {PROVIDER_NAMES, PROVIDERS} from '@ongi/rules/accounts/methods';
import axios from 'axios';
import {createRef, useImperativeHandle, useState} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {Button} from '../../src/components/controls/Button.jsx';
import {Stack} from '../../src/components/layout/Layout.jsx';
import {MenuRow} from '../../src/components/layout/Row.jsx';
import {Text} from '../../src/components/Text.jsx';
import {palette, radius, space} from '../../src/theme.js';

const PEOPLE = [
  {account: 'lena', name: 'Lena Fischer', email: 'lena@provider.test'},
  {account: 'haruto', name: 'Haruto Sato'},
  {account: 'withheld'},
];

// iOS will not open a Modal beside a sheet that is already open.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Modal;

function AccountChooser({provider, onAnswer}) {
  const title = `${PROVIDER_NAMES[provider]} stand-in`;
  return (
    <Overlay
      transparent
      aria-label={title}
      onRequestClose={() => onAnswer(null)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Stack padded gap="xs">
            <Text variant="section" heading={2}>
              {title}
            </Text>
            <Text color="caption">
              Choose a test account. The real service is not called.
            </Text>
          </Stack>
          {PEOPLE.map(person => (
            <MenuRow
              key={person.account}
              title={person.name ?? 'Name withheld'}
              detail={person.email ?? 'E-mail withheld'}
              onPress={() => onAnswer(person)}
            />
          ))}
          <Button kind="link" label="Cancel" onPress={() => onAnswer(null)} />
        </View>
      </View>
    </Overlay>
  );
}

/** `logins` ask through `LoginPrompt`, where a phone would open the provider's app. */
export function createStandInLogins(serverUrl) {
  const prompt = createRef();

  function LoginPrompt() {
    const [question, setQuestion] = useState(null);
    useImperativeHandle(prompt, () => setQuestion, []);
    function answer(person) {
      setQuestion(null);
      question.resolve(person);
    }
    return (
      question && (
        <AccountChooser provider={question.provider} onAnswer={answer} />
      )
    );
  }

  async function logIn(provider) {
    const person = await new Promise(resolve =>
      prompt.current({provider, resolve}),
    );
    return (
      person &&
      (await axios.post(`${serverUrl}/dev/logins/${provider}`, person)).data
    );
  }

  return {
    logins: Object.fromEntries(
      PROVIDERS.map(provider => [provider, () => logIn(provider)]),
    ),
    LoginPrompt,
  };
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.sheet,
    backgroundColor: palette.page,
  },
});
