import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useReducedMotion} from './useReducedMotion.js';

/** Runs from 0 to 1 on mount, for a transform or an opacity. With reduced motion it rests at 1. */
export function useProgress(duration, {loop = false} = {}) {
  const [progress] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    if (reducedMotion) {
      progress.setValue(1);
      return undefined;
    }
    const once = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    const animation = loop ? Animated.loop(once) : once;
    animation.start();
    return () => animation.stop();
  }, [progress, duration, loop, reducedMotion]);
  return progress;
}
