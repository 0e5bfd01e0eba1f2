import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** iOS has no live regions, so text in one is also read out through this. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
