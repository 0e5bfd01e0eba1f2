import {mayAccess} from '@ongi/rules/accounts/roles';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useRef} from 'react';
import {useSession} from '../store/session.js';
import {screens} from './screens/index.js';
import {tabsOf} from './tabs.js';

const homeOf = user => ({
  key: nanoid(),
  name: 'Home',
  state: {routes: [{name: tabsOf(user)[0]}]},
});

function routesAfterSignIn([home, ...above], user) {
  const interrupted = above.filter(
    ({name}) =>
      !screens[name].signInStep && mayAccess(user, screens[name].access),
  );
  const tab = getFocusedRouteNameFromRoute(home);
  // My Page is only the way to Welcome, so nothing was interrupted there.
  const staysOnTab =
    tab !== 'MyPage' &&
    tabsOf(user).includes(tab) &&
    (user.role === 'traveler' || screens[tab].access !== 'anyone');
  return [staysOnTab ? home : homeOf(user), ...interrupted];
}

/** Moves on after a sign-in, a sign-out or a change of role. */
export function useLanding(navigation) {
  const {user, ownerId} = useSession();
  const who = `${user?.id} ${user?.role}`;
  const lastWho = useRef(who);

  useEffect(() => {
    const hasChanged = lastWho.current !== who;
    const hasExpired = !user && ownerId;
    lastWho.current = who;
    if (hasChanged && !hasExpired && navigation.isReady()) {
      const stack = navigation.getRootState();
      const routes = user
        ? routesAfterSignIn(stack.routes, user)
        : [homeOf(user)];
      // As the same stack, it also takes the sign-in steps out of a browser's history.
      navigation.reset({...stack, index: routes.length - 1, routes});
    }
  }, [navigation, who, user, ownerId]);
}
