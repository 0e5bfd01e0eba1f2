import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {AwaitedAbout} from '../../components/account/AwaitedAbout.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {CallButton} from '../../components/controls/CallButton.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {useAboutQuery} from '../../store/auth.js';

function Details({operator: {name, email, phone, address}}) {
  const {t} = useTranslation();
  const toast = useToast();
  const write = () =>
    Linking.openURL(`mailto:${email}`).catch(() =>
      toast(t('account.contact.noMailApp')),
    );
  return (
    <>
      <Fact icon="domain" label={name}>
        {[address, email, phone].filter(Boolean).join('\n')}
      </Fact>
      <Button
        kind="outline"
        icon="email-outline"
        label={t('account.contact.write')}
        onPress={write}
      />
      {phone ? (
        <CallButton phone={phone} label={t('account.contact.call')} />
      ) : null}
    </>
  );
}

/** Who runs Ongi, and how to reach them. */
export function OperatorContact() {
  const {t} = useTranslation();
  const about = useAboutQuery();
  return (
    <Stack padded>
      {about.data ? (
        <Details operator={about.data.operator} />
      ) : (
        <AwaitedAbout query={about} retryLabel={t('account.contact.retry')} />
      )}
    </Stack>
  );
}
