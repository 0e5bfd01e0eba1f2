import {MAX_COUNTED} from '@ongi/rules/desk/limits';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon.jsx';
import {Inline} from '../../../components/layout/Layout.jsx';
import {MenuRow} from '../../../components/layout/Row.jsx';
import {Section} from '../../../components/layout/Section.jsx';
import {Text} from '../../../components/Text.jsx';
import {HolidayWarning} from '../HolidayWarning.jsx';
import {FullWidth} from '../lists/FullWidth.jsx';

const chores = {
  unanswered: {icon: 'clock-alert-outline', opens: ['bookings', 'unanswered']},
  uncompleted: {icon: 'flag-checkered', opens: ['bookings', 'uncompleted']},
  reportedReviews: {icon: 'star-outline', opens: ['reviews']},
  openFeedback: {icon: 'message-text-outline', opens: ['feedback']},
};

function Count({count}) {
  return (
    <Inline gap="xs">
      <Text variant="subtitle" color={count > 0 ? 'danger' : 'caption'}>
        {count < MAX_COUNTED ? count : `${MAX_COUNTED - 1}+`}
      </Text>
      <Icon name="chevron-right" color="fieldBorder" />
    </Inline>
  );
}

export function ToDo({summary, onOpen}) {
  const {t} = useTranslation();
  return (
    <Section title={t('admin.overview.toDo')}>
      {summary.hasHolidayClosings && <HolidayWarning />}
      <FullWidth>
        {Object.entries(chores).map(([chore, {icon, opens}]) => (
          <MenuRow
            key={chore}
            icon={icon}
            title={t(`admin.overview.chores.${chore}`)}
            trailing={<Count count={summary[chore]} />}
            onPress={() => onOpen(...opens)}
          />
        ))}
      </FullWidth>
    </Section>
  );
}
