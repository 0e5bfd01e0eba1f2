import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MethodMark} from '../../components/account/MethodMark.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useProblemText} from '../../strings/Language.jsx';
import {palette, radius, space} from '../../theme.js';

/** `mustStay` is the refusal that unlinking would meet. It is shown in place of the button. */
export function MethodCard({
  method,
  address,
  isLinked,
  mustStay,
  pending,
  onLink,
  onUnlink,
}) {
  const {t} = useTranslation();
  const name = t(`account.methods.${method}`);
  const whyItStays = useProblemText(isLinked ? mustStay?.message : undefined);
  const action = isLinked ? 'unlink' : 'link';
  return (
    <Inline gap="md" style={styles.card}>
      <MethodMark method={method} />
      <Stack gap="xs" grow>
        <Inline wrap>
          <Text variant="subtitle">{name}</Text>
          {isLinked && (
            <Tag tone="good" icon="check" label={t('account.linking.linked')} />
          )}
        </Inline>
        {isLinked && address ? <Text>{address}</Text> : null}
        {whyItStays ? <Text variant="caption">{whyItStays}</Text> : null}
      </Stack>
      {!whyItStays && (
        <Button
          kind="link"
          label={t(`account.linking.${action}`)}
          aria-label={t(`account.linking.${action}Named`, {name})}
          pending={pending}
          onPress={isLinked ? onUnlink : onLink}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.border,
  },
});
