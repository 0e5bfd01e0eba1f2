import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, size, space} from '../../theme.js';
import {Button} from '../controls/Button.jsx';
import {unringed, usePaneFocus} from '../screen/focus.js';

export const useIsWide = () => useWindowDimensions().width >= size.splitFrom;

/**
 * A list with its detail beside it in a wide window, and the list alone otherwise.
 * While `openKey` names an open record, a window that narrows shows the detail
 * instead, input and all, under a link that calls `onClose`.
 */
export function SplitView({list, detail, openKey, onClose}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const paneFocus = usePaneFocus(openKey);
  const narrowList = openKey ? styles.hidden : styles.pane;
  return (
    <View style={styles.split}>
      <View style={isWide ? styles.list : narrowList}>{list}</View>
      {isWide || openKey ? (
        <View {...paneFocus} style={styles.pane}>
          {!isWide && (
            <Button
              kind="link"
              icon="arrow-left"
              label={t('common.backToList')}
              onPress={onClose}
              style={styles.back}
            />
          )}
          {detail}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  split: {flex: 1, flexDirection: 'row'},
  list: {width: '36%', borderRightWidth: 1, borderColor: palette.divider},
  pane: {...unringed, flex: 1},
  back: {alignSelf: 'flex-start', marginHorizontal: space.gutter},
  hidden: {display: 'none'},
});
