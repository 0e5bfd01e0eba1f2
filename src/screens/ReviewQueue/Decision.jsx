import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {
  useDismissReportsMutation,
  useSetReviewHiddenMutation,
} from '../../store/reviews.js';

/** Why a review was reported, and what the curator can do about it. */
export function Decision({review: {id, hidden, reported, reports}, style}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [setHidden, hiding] = useSetReviewHiddenMutation();
  const [dismissReports, dismissing] = useDismissReportsMutation();
  const {attempt, problem} = useAttempt(async (call, newsKey) => {
    await call.unwrap();
    toast(t(newsKey));
  });
  return (
    <Stack gap="sm" style={style}>
      {reports.map(({reason, count}) => (
        <Inline key={reason}>
          <Text weight="medium" color={reported ? 'danger' : 'secondary'} grow>
            {t(`reviews.reasons.${reason}`)}
          </Text>
          <Text variant="caption">{t('reviews.queue.reports', {count})}</Text>
        </Inline>
      ))}
      <ProblemNotice problem={problem} />
      <Inline wrap>
        <Button
          kind={reported ? 'danger' : 'outline'}
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'reviews.queue.unhide' : 'reviews.queue.hide')}
          pending={hiding.isLoading}
          onPress={() =>
            attempt(
              setHidden({id, hidden: !hidden}),
              hidden ? 'reviews.queue.wasUnhidden' : 'reviews.queue.wasHidden',
            )
          }
        />
        {reported && (
          <Button
            kind="outline"
            label={t('reviews.queue.dismiss')}
            pending={dismissing.isLoading}
            onPress={() =>
              attempt(dismissReports(id), 'reviews.queue.wereDismissed')
            }
          />
        )}
      </Inline>
    </Stack>
  );
}
