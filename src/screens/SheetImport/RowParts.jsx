import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {describeValue, fieldLabel, problemLocation} from './wording.js';

const ACTION_LOOKS = {
  create: {tone: 'good', icon: 'plus'},
  update: {tone: 'waiting', icon: 'pencil-outline'},
  unchanged: {tone: 'neutral', icon: 'equal'},
  refused: {tone: 'bad', icon: 'close-circle'},
};

export function ActionTag({action}) {
  const {t} = useTranslation();
  return <Tag label={t(`sheets.views.${action}`)} {...ACTION_LOOKS[action]} />;
}

export function Changes({row: {before = {}, after}, numberOfLines}) {
  const {t} = useTranslation();
  return Object.keys(before).map(field => (
    <Text key={field} numberOfLines={numberOfLines}>
      <Text weight="medium" color="heading">{`${fieldLabel(t, field)}: `}</Text>
      {[before, after]
        .map(values => describeValue(t, field, values[field]))
        .join(' → ')}
    </Text>
  ));
}

function Warning({
  color = 'eyebrow',
  icon = 'flag-outline',
  message,
  children,
}) {
  return (
    <Inline top>
      <Icon name={icon} color={color} />
      <Stack gap="none" grow>
        <Text color={color}>{message}</Text>
        {children}
      </Stack>
    </Inline>
  );
}

export function Warnings({
  row: {action, problems, affectedBookings},
  numberOfLines,
}) {
  const {t} = useTranslation();
  const look = action === 'refused' && {
    color: 'danger',
    icon: 'alert-circle-outline',
  };
  return (
    <>
      {affectedBookings > 0 && (
        <Warning
          icon="calendar-alert"
          message={t('sheets.row.affected', {count: affectedBookings})}
        />
      )}
      {problems.map((problem, index) => (
        <Warning key={index} message={problem.message} {...look}>
          <Text variant="caption" numberOfLines={numberOfLines}>
            {[problemLocation(t, problem), problem.value]
              .filter(Boolean)
              .join(': ')}
          </Text>
        </Warning>
      ))}
    </>
  );
}
