import {mayAccess} from '@ongi/rules/accounts/roles';
import {useEffect, useState} from 'react';
import {screens} from './screens/index.js';

const PRELOAD_AFTER_MS = 1500;
const SLOW_AFTER_MS = 400;

// React.lazy would show its fallback even for a screen that is already here.
const loaded = new Map();

async function load(name) {
  if (!loaded.has(name)) {
    loaded.set(name, (await screens[name].load()).default);
  }
}

export function useScreenComponent(name) {
  const [failed, setFailed] = useState(false);
  const [Component, setComponent] = useState(() => loaded.get(name));
  useEffect(() => {
    if (!failed) {
      load(name).then(
        () => setComponent(() => loaded.get(name)),
        () => setFailed(true),
      );
    }
  }, [name, failed]);
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = !Component && setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [Component]);
  return {Component, isSlow, failed, retry: () => setFailed(false)};
}

/** Fetches a role's other screens after the first, so they open at once and offline. */
export function usePreloadedScreens(role = 'traveler') {
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(async () => {
      for (const [name, {access}] of Object.entries(screens)) {
        if (wanted && mayAccess({role}, access)) {
          // A screen that fails now is fetched again when it is opened.
          await load(name).catch(() => {});
        }
      }
    }, PRELOAD_AFTER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [role]);
}
