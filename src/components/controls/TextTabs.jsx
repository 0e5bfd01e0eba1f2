import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {palette, space} from '../../theme.js';
import {Text} from '../Text.jsx';
import {Tappable} from './Tappable.jsx';

// How much of the tabs before the current one stays in view.
const PEEK = 96;

/** `tabs` are `{key, label, count}`. They share the width, and scroll when it runs out. */
export function TextTabs({tabs, current, onSelect}) {
  const scroller = useRef(null);
  const [starts, setStarts] = useState({});
  const currentStart = starts[current] ?? 0;
  useEffect(() => {
    scroller.current.scrollTo({
      x: Math.max(0, currentStart - PEEK),
      animated: false,
    });
  }, [currentStart]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rule}
      contentContainerStyle={styles.tabs}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({key, label, count}) => (
          <Tappable
            key={key}
            role="tab"
            aria-selected={key === current}
            onPress={() => onSelect(key)}
            onLayout={({nativeEvent: {layout}}) =>
              setStarts(known => ({...known, [key]: layout.x}))
            }
            style={[styles.tab, key === current && styles.current]}>
            <Text
              variant="large"
              weight="medium"
              color={key === current ? 'brand' : 'caption'}>
              {count > 0 ? `${label} ${count}` : label}
            </Text>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rule: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  tabs: {flexGrow: 1, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderColor: palette.clear,
  },
  current: {borderColor: palette.brand},
});
