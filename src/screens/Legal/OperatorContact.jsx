import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../../components/Button.jsx';
import {CallButton} from '../../components/CallButton.jsx';
import {Stack} from '../../components/Layout.jsx';
import {ProblemNotice} from '../../components/Notice.jsx';
import {Fact} from '../../components/Row.jsx';
import {useToast} from '../../components/Toast.jsx';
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
  const {data, error, refetch} = useAboutQuery();
  return (
    <Stack padded>
      {data ? (
        <Details operator={data.operator} />
      ) : (
        <ProblemNotice problem={error}>
          <Button
            kind="link"
            label={t('account.contact.retry')}
            onPress={refetch}
          />
        </ProblemNotice>
      )}
    </Stack>
  );
}
