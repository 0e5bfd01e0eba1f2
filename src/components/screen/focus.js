// A browser drops the keyboard's focus when what held it is hidden or removed.
// A phone moves its own focus between screens.
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import {useIsCovered} from './covered.js';

/** The style of a region that takes the focus only for Tab to go on from it. */
export const unringed = {outlineStyle: 'solid', outlineWidth: 0};

function focusOn(view) {
  if (Platform.OS === 'web') {
    view?.focus({preventScroll: true});
  }
}

/** Props for a screen's frame. It takes the focus, and after Back gives it to what had it. */
export function useScreenFocus() {
  const navigation = useNavigation();
  const isCovered = useIsCovered();
  const frame = useRef(null);
  const held = useRef(null);
  useFocusEffect(
    useCallback(() => {
      if (!isCovered) {
        focusOn(held.current?.isConnected ? held.current : frame.current);
      }
    }, [isCovered]),
  );
  return {
    ref: frame,
    tabIndex: -1,
    onFocus({target}) {
      held.current = target;
    },
    onBlur() {
      if (navigation.isFocused()) {
        held.current = null;
      }
    },
  };
}

/** Props for a part of a screen that takes the focus at each new `openKey`. */
export function usePaneFocus(openKey) {
  const pane = useRef(null);
  useEffect(() => {
    if (openKey) {
      focusOn(pane.current);
    }
  }, [openKey]);
  return {ref: pane, tabIndex: -1};
}
