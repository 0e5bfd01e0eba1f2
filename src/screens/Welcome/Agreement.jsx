import {MIN_AGE} from '@ongi/rules/accounts/limits';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';

export function Agreement() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="none" style={styles.centred}>
      <Text variant="caption" center>
        {t('account.agreement', {age: MIN_AGE})}
      </Text>
      <Inline gap="gutter" wrap>
        {['Terms', 'Privacy', 'Support'].map(screen => (
          <Button
            key={screen}
            kind="link"
            label={t(`account.screens.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({centred: {alignItems: 'center'}});
