import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, radius, space} from '../../theme.js';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {Text} from '../Text.jsx';

const SHOWN_MS = 3500;
const CLEAR_OF_BARS = 112;

const ToastContext = createContext(null);

/** Gives `toast(message)`, for brief news. A problem belongs in a `Notice`. */
export const useToast = () => useContext(ToastContext);

export function ToastHost({children}) {
  const {bottom} = useSafeAreaInsets();
  const [shown, setShown] = useState(null);
  const toast = useCallback(message => setShown({message}), []);
  useAnnouncement(shown?.message);
  useEffect(() => {
    const timer = shown && setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={toast}>
      {children}
      <View
        role="status"
        aria-live="polite"
        style={[styles.dock, {bottom: bottom + CLEAR_OF_BARS}]}>
        {shown && (
          <Text color="page" weight="medium" center style={styles.toast}>
            {shown.message}
          </Text>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: palette.heading,
  },
});
