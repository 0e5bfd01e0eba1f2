import {languageOf, mayAccess} from '@ongi/rules/accounts/roles';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Platform, StyleSheet, View} from 'react-native';
import {CoveredContext, useIsCovered} from '../components/screen/covered.js';
import {DeadEnd} from '../components/screen/DeadEnd.jsx';
import {Screen} from '../components/screen/Screen.jsx';
import {PageSkeleton} from '../components/skeleton/Skeleton.jsx';
import {useSession} from '../store/session.js';
import {Language} from '../strings/Language.jsx';
import {useScreenComponent} from './screenLoading.js';
import {screens} from './screens/index.js';

function LoadedScreen({name, ...props}) {
  const {Component, isSlow, failed, retry} = useScreenComponent(name);
  // A screen may outlast its user's session, but never starts without one.
  const isCovered = useIsCovered();
  const [started, setStarted] = useState(false);
  if (Component && !isCovered && !started) {
    setStarted(true);
  }
  if (failed) {
    return (
      <DeadEnd icon="wifi-off" titleKey="common.loadFailed" onRetry={retry} />
    );
  }
  if (!Component && isSlow) {
    return (
      <Screen>
        <PageSkeleton />
      </Screen>
    );
  }
  return started ? <Component {...props} /> : null;
}

function Crashed({resetErrorBoundary}) {
  return (
    <DeadEnd
      icon="alert-circle-outline"
      titleKey="common.crashed"
      onRetry={resetErrorBoundary}
    />
  );
}

function Part({language, hidden = false, children}) {
  return (
    <View
      lang={language}
      aria-hidden={hidden}
      style={hidden ? styles.hidden : styles.shown}>
      <Language code={language}>
        <CoveredContext value={hidden}>
          <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
        </CoveredContext>
      </Language>
    </View>
  );
}

/**
 * Shows a route's screen to those who may see it, and Welcome in its place to
 * somebody signed out. When a session expires the screen stays mounted behind
 * Welcome, so its input is still there after signing in again.
 */
export function ScreenGate(props) {
  const {name} = props.route;
  const {access, bilingual} = screens[name];
  const {user, ownerId, signInLanguage} = useSession();
  const readersLanguage = user ? languageOf(user) : signInLanguage;
  const allowed = mayAccess(user, access);
  const [shownTo, setShownTo] = useState(null);
  if (allowed && shownTo !== ownerId) {
    setShownTo(ownerId);
  }

  if (user && !allowed) {
    return (
      <Part language={readersLanguage}>
        <DeadEnd icon="lock-outline" titleKey="common.notForThisAccount" />
      </Part>
    );
  }
  return (
    <>
      {(allowed || (ownerId !== null && shownTo === ownerId)) && (
        <Part
          key={access === 'anyone' ? access : ownerId}
          language={bilingual ? readersLanguage : 'en'}
          hidden={!allowed}>
          <LoadedScreen name={name} {...props} />
        </Part>
      )}
      {!allowed && (
        <Part language={readersLanguage}>
          <LoadedScreen name="Welcome" {...props} />
        </Part>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: Platform.select({
    web: {display: 'none'},
    // A phone could not open the screen's question about leaving under display: none.
    default: {
      position: 'absolute',
      inset: 0,
      opacity: 0,
      pointerEvents: 'none',
    },
  }),
});
