import {StyleSheet} from 'react-native';
import {useProblemText} from '../../strings/Language.jsx';
import {palette, radius, space, tones} from '../../theme.js';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {Icon} from '../Icon.jsx';
import {Inline, Stack} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';

const iconOfTone = {
  neutral: 'information-outline',
  good: 'check-circle-outline',
  waiting: 'alert-outline',
  bad: 'alert-circle-outline',
};

/** A message in the flow of a page. Warnings and problems are read out. */
export function Notice({
  message,
  tone = 'neutral',
  icon = iconOfTone[tone],
  children,
}) {
  const {ink, fill} = tones[tone];
  const isUrgent = tone === 'bad' || tone === 'waiting';
  useAnnouncement(isUrgent && message);
  return (
    <Inline
      top
      role={isUrgent ? 'alert' : undefined}
      aria-live={isUrgent ? 'polite' : undefined}
      style={[styles.notice, {backgroundColor: palette[fill]}]}>
      <Icon name={icon} color={ink} />
      <Stack gap="xs" grow style={styles.content}>
        <Text color={ink} style={styles.message}>
          {message}
        </Text>
        {children}
      </Stack>
    </Inline>
  );
}

/** Shows a refusal, if there is one, by its most exact message. */
export function ProblemNotice({problem, children}) {
  const [fieldMessage] = Object.values(problem?.fields ?? {});
  const message = useProblemText(fieldMessage ?? problem?.message);
  return message ? (
    <Notice tone="bad" message={message}>
      {children}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: {padding: space.md, borderRadius: radius.control},
  content: {alignItems: 'flex-start'},
  message: {alignSelf: 'stretch'},
});
