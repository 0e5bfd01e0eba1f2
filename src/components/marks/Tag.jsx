import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {palette, radius, space, tones} from '../../theme.js';
import {Icon} from '../Icon.jsx';
import {Inline} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';

export function Tag({label, tone = 'neutral', icon}) {
  const {ink, fill} = tones[tone];
  return (
    <Inline gap="xs" style={[styles.tag, {backgroundColor: palette[fill]}]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" weight="medium" color={ink} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const statusLooks = {
  request: {tone: 'waiting', icon: 'clock-outline'},
  confirmed: {tone: 'good', icon: 'check-circle'},
  canceled: {tone: 'bad', icon: 'close-circle'},
  completed: {tone: 'neutral', icon: 'flag-checkered'},
};

export function StatusTag({status}) {
  const {t} = useTranslation();
  return <Tag label={t(`common.status.${status}`)} {...statusLooks[status]} />;
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  label: {flexShrink: 1},
});
