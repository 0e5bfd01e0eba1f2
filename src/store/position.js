import {isInKorea} from '@ongi/rules/places/korea';
import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../device/context.js';

/**
 * Where in Korea the phone is, or null. Only `locate({ask: true})` may prompt;
 * it gives "here", "abroad" or "unknown".
 */
export function usePosition() {
  const {location} = useDevice();
  const [position, setPosition] = useState(null);
  const locate = useCallback(
    async ({ask}) => {
      const found = await location.current({ask});
      const outcome = found
        ? isInKorea(found)
          ? 'here'
          : 'abroad'
        : 'unknown';
      setPosition(outcome === 'here' ? found : null);
      return outcome;
    },
    [location],
  );

  useEffect(() => {
    locate({ask: false});
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && locate({ask: false}),
    );
    return () => foreground.remove();
  }, [locate]);
  return {position, locate};
}
