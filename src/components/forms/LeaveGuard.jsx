import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/context.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';
import {CoveredContext} from '../screen/covered.js';

/**
 * Asks before unsaved input is lost. Render `question` in the screen, wrap any
 * other way out in `confirmLeaving`, and call `allowLeaving` once it is saved.
 */
export function useLeaveGuard(hasUnsavedInput) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {warnBeforeClosing} = useDevice();
  const [leave, setLeave] = useState(null);
  const isAllowed = useRef(false);

  const confirmLeaving = action =>
    hasUnsavedInput && !isAllowed.current ? setLeave(() => action) : action();

  usePreventRemove(hasUnsavedInput, ({data}) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );
  useEffect(
    () => (hasUnsavedInput ? warnBeforeClosing?.() : undefined),
    [hasUnsavedInput, warnBeforeClosing],
  );

  // It is asked over Welcome too, whose Back would discard the input behind it.
  const question = leave && (
    <CoveredContext value={false}>
      <ConfirmSheet
        title={t('common.leave.title')}
        message={t('common.leave.message')}
        confirmLabel={t('common.leave.confirm')}
        dismissLabel={t('common.leave.dismiss')}
        onClose={() => setLeave(null)}
        onConfirm={() => {
          setLeave(null);
          leave();
        }}
      />
    </CoveredContext>
  );
  return {
    question,
    confirmLeaving,
    allowLeaving: () => (isAllowed.current = true),
  };
}
