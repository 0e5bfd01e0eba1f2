import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {MenuRow} from '../../components/layout/Row.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {signedOut} from '../../store/session.js';

export function SignOutRow() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        icon="logout"
        title={t('account.signOut.action')}
        trailing={false}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          kind="main"
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          dismissLabel={t('account.signOut.dismiss')}
          onConfirm={() => dispatch(signedOut())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
