import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button.jsx';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {Row} from '../../../components/layout/Row.jsx';
import {Tag} from '../../../components/marks/Tag.jsx';
import {ProblemNotice} from '../../../components/states/Notice.jsx';
import {Text} from '../../../components/Text.jsx';
import {useMarkFeedbackMutation} from '../../../store/admin.js';

const categoryLooks = {
  bug: {tone: 'bad', icon: 'bug-outline'},
  idea: {tone: 'good', icon: 'lightbulb-outline'},
  other: {tone: 'neutral', icon: 'message-text-outline'},
};

export function FeedbackRow({feedback}) {
  const {t} = useTranslation();
  const [mark, {isLoading, error}] = useMarkFeedbackMutation();
  const {id, category, text, sender, createdAt, handled} = feedback;
  return (
    <Row>
      <Stack gap="sm" grow>
        <Inline spread>
          <Stack>
            <Tag
              label={t(`admin.feedback.categories.${category}`)}
              {...categoryLooks[category]}
            />
          </Stack>
          <Button
            kind="link"
            icon={handled ? 'undo' : 'check'}
            label={t(handled ? 'admin.feedback.reopen' : 'admin.feedback.mark')}
            pending={isLoading}
            onPress={() => mark({id, handled: !handled})}
          />
        </Inline>
        <Text variant="large" selectable>
          {text}
        </Text>
        <Stack gap="none">
          <Text color="secondary" selectable>
            {[sender.displayName, t(`admin.roles.${sender.role}`), sender.email]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Text variant="caption">{formatInstant(createdAt)}</Text>
        </Stack>
        <ProblemNotice problem={error} />
      </Stack>
    </Row>
  );
}
