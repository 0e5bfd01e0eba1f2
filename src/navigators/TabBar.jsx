import {languageOf} from '@ongi/rules/accounts/roles';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../components/controls/Tappable.jsx';
import {Icon} from '../components/Icon.jsx';
import {CountBadge} from '../components/marks/CountBadge.jsx';
import {Text} from '../components/Text.jsx';
import {useUser} from '../store/session.js';
import {Language} from '../strings/Language.jsx';
import {column, palette, space, TIGHT_TEXT_SCALE} from '../theme.js';
import {screens} from './screens/index.js';
import {tabIcons, tabsOf} from './tabs.js';

const useNoCount = () => 0;

function Tab({name, current, onPress}) {
  const {t} = useTranslation();
  const {useNewCount = useNoCount} = screens[name];
  const amount = useNewCount();
  const label = t(`common.tabs.${name}`);
  const color = current ? 'brand' : 'caption';
  return (
    <Tappable
      role="tab"
      aria-selected={current}
      aria-label={amount ? t('common.newCount', {label, amount}) : label}
      onPress={onPress}
      style={styles.tab}>
      <Icon name={tabIcons[name][Number(current)]} size={24} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        center>
        {label}
      </Text>
      <CountBadge count={amount} style={styles.badge} />
    </Tappable>
  );
}

export function TabBar({state, navigation, insets}) {
  const user = useUser();
  return (
    <Language code={languageOf(user)}>
      <View
        role="navigation"
        style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <View role="tablist" style={styles.tabs}>
          {tabsOf(user).map(name => (
            <Tab
              key={name}
              name={name}
              current={state.routes[state.index].name === name}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </Language>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palette.page,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  tabs: {...column, flexDirection: 'row'},
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xs,
  },
});
