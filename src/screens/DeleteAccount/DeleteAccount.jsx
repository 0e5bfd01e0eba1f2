import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Choice} from '../../components/controls/Choice.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {
  ActionBar,
  Screen,
  ScrollBody,
} from '../../components/screen/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {
  useDeleteAccountMutation,
  useDeletionPreviewQuery,
} from '../../store/account.js';
import {useUser} from '../../store/session.js';
import {useRecentSignIn} from '../MyPage/RecentSignIn.jsx';

function Consequence({name, values, ...props}) {
  const {t} = useTranslation();
  return (
    <Fact label={t(`account.deletion.${name}.label`, values)} {...props}>
      {t(`account.deletion.${name}.text`)}
    </Fact>
  );
}

function Consequences({user, preview: {liveBookings, reviews}}) {
  const {t} = useTranslation();
  const who = [user.displayName, user.email].filter(Boolean).join(' · ');
  return (
    <ScrollBody>
      <Section title={t('account.deletion.goes')} hint={who}>
        {liveBookings > 0 && (
          <Notice
            tone="waiting"
            message={t('account.deletion.liveBookings', {count: liveBookings})}
          />
        )}
        <Consequence name="profile" icon="account-outline" color="danger" />
        <Consequence name="methods" icon="key-outline" color="danger" />
        {reviews > 0 && (
          <Consequence
            name="reviews"
            values={{count: reviews}}
            icon="star-outline"
            color="danger"
          />
        )}
        <Consequence name="words" icon="message-text-outline" color="danger" />
      </Section>
      <Section title={t('account.deletion.stays')}>
        {user.role === 'traveler' ? (
          <Consequence name="bookings" icon="calendar-blank-outline" />
        ) : (
          <Consequence name="work" icon="storefront-outline" />
        )}
      </Section>
    </ScrollBody>
  );
}

function Decision() {
  const {t} = useTranslation();
  const toast = useToast();
  const [deleteAccount] = useDeleteAccountMutation();
  const {withRecentSignIn, sheet} = useRecentSignIn();
  const [isSure, setSure] = useState(false);
  const {attempt, pending, problem} = useAttempt(async () => {
    await withRecentSignIn(() => deleteAccount().unwrap());
    toast(t('account.deletion.done'));
  });
  return (
    <ActionBar>
      <ProblemNotice problem={problem} />
      <Choice
        role="checkbox"
        label={t('account.deletion.sure')}
        checked={isSure}
        onPress={() => setSure(!isSure)}
      />
      <Button
        kind="danger"
        label={t('account.deletion.submit')}
        missing={isSure ? undefined : t('account.deletion.tickFirst')}
        pending={pending}
        onPress={attempt}
      />
      {sheet}
    </ActionBar>
  );
}

export default function DeleteAccount() {
  const {t} = useTranslation();
  const [user] = useState(useUser());
  const query = useDeletionPreviewQuery();
  return (
    <Screen title={t('account.screens.DeleteAccount')}>
      <Loaded query={query}>
        {preview => (
          <>
            <Consequences user={user} preview={preview} />
            <Decision />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
