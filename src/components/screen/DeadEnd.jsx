import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button.jsx';
import {EmptyState} from '../states/EmptyState.jsx';
import {useGoHome} from './navigation.js';
import {Screen, ScrollBody} from './Screen.jsx';

/** A whole screen in place of one that cannot be shown. */
export function DeadEnd({icon, titleKey, messageKey, onRetry}) {
  const {t} = useTranslation();
  const goHome = useGoHome();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={icon}
          title={t(titleKey)}
          message={messageKey && t(messageKey)}>
          <Button
            label={t(onRetry ? 'common.retry' : 'common.goHome')}
            onPress={onRetry ?? goHome}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
