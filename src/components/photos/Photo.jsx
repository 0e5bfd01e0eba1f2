import {cardUrlOf, readPhotoUrl} from '@ongi/rules/photos';
import {Image} from 'expo-image';
import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radius} from '../../theme.js';
import {useServerUrl} from '../hooks/serverUrl.js';
import {Icon} from '../Icon.jsx';

function placeholderOf(url) {
  const placeholder = readPhotoUrl(url)?.placeholder;
  return (
    placeholder && {
      thumbhash: placeholder.replace(/-/g, '+').replace(/_/g, '/'),
    }
  );
}

/**
 * One of the server's pictures, sized by `style`: the card version unless `full`
 * is set. With no `label` it counts as decoration.
 */
export const Photo = memo(function ServerPhoto({
  url,
  full,
  label = '',
  contentFit = 'cover',
  onLoadEnd,
  style,
}) {
  const serverUrl = useServerUrl();
  // The words round a picture are painted before it is set up.
  const isDue = useDeferredValue(url, null) === url;
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {Boolean(url) && isDue && (
        <Image
          source={{uri: serverUrl + (full ? url : cardUrlOf(url))}}
          placeholder={placeholderOf(url)}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          onLoadEnd={onLoadEnd}
          draggable={false}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!url && <Icon name="spa-outline" size={32} color="ornament" />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.brandTint,
  },
});
