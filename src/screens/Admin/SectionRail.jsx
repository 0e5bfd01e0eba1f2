import {ScrollView, StyleSheet, View} from 'react-native';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Icon} from '../../components/Icon.jsx';
import {CountBadge} from '../../components/marks/CountBadge.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space} from '../../theme.js';
import {sectionIcons} from './sectionIcons.js';

/** Takes the place of `TextTabs` down the side of a wide window. */
export function SectionRail({tabs, current, onSelect}) {
  return (
    <ScrollView style={styles.rail}>
      <View role="tablist" aria-orientation="vertical">
        {tabs.map(({key, label, count}) => {
          const isCurrent = key === current;
          const color = isCurrent ? 'brand' : 'secondary';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={isCurrent}
              aria-label={count > 0 ? `${label} ${count}` : label}
              onPress={() => onSelect(key)}
              style={[styles.tab, isCurrent && styles.current]}>
              <View style={[styles.disc, isCurrent && styles.currentDisc]}>
                <Icon name={sectionIcons[key]} size={24} color={color} />
              </View>
              <Text variant="caption" weight="medium" color={color} center>
                {label}
              </Text>
              <CountBadge count={count} style={styles.badge} />
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {width: 92, flexGrow: 0, backgroundColor: palette.divider},
  tab: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderLeftWidth: 3,
    borderColor: palette.clear,
  },
  current: {borderColor: palette.brand, backgroundColor: palette.page},
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  currentDisc: {backgroundColor: palette.band},
  badge: {
    position: 'absolute',
    top: space.md,
    left: '50%',
    marginLeft: space.sm,
  },
});
