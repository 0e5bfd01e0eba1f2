import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Icon} from '../../components/Icon.jsx';
import {useIsWide} from '../../components/layout/SplitView.jsx';
import {Avatar} from '../../components/marks/Avatar.jsx';
import {useGoToTab} from '../../components/screen/navigation.js';
import {Text} from '../../components/Text.jsx';
import {useUser} from '../../store/session.js';
import {space} from '../../theme.js';

/** Tells those who share a tablet in whose name their answers are recorded. */
export function SignedInAs() {
  const {t} = useTranslation();
  const name = useUser()?.displayName;
  const isWide = useIsWide();
  const goToTab = useGoToTab();
  return name ? (
    <Tappable
      aria-label={t('account.welcome.signedInAs', {name})}
      onPress={() => goToTab('MyPage')}
      style={styles.person}>
      {isWide ? (
        <>
          <Icon name="account-circle" size={24} color="brand" />
          <Text weight="medium" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </>
      ) : (
        <Avatar name={name} />
      )}
    </Tappable>
  ) : null;
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.md,
  },
  name: {maxWidth: 160},
});
