import {REPORT_REASONS} from '@ongi/rules/reviews/vocabulary';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Choice} from '../../components/controls/Choice.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {Text} from '../../components/Text.jsx';
import {
  useBlockAuthorMutation,
  useReportReviewMutation,
} from '../../store/reviews.js';
import {useUser} from '../../store/session.js';
import {useAuthorName} from './Author.jsx';

/** Reports a review, blocks its author, or does both. */
export function ReportSheet({review, onClose}) {
  const {t} = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const user = useUser();
  const name = useAuthorName(review.author);
  const [report] = useReportReviewMutation();
  const [blockAuthor] = useBlockAuthorMutation();
  const [reason, setReason] = useState(null);
  const [blocks, setBlocks] = useState(false);

  if (!user) {
    return (
      <ConfirmSheet
        kind="main"
        title={t('reviews.report.title')}
        message={t('reviews.report.signInHelp')}
        confirmLabel={t('reviews.report.signIn')}
        onConfirm={() => navigation.navigate('Welcome')}
        onClose={onClose}
      />
    );
  }

  async function send() {
    if (reason) {
      await report({id: review.id, reason}).unwrap();
    }
    if (blocks) {
      await blockAuthor(review.id).unwrap();
    }
    toast(t(blocks ? 'reviews.report.blocked' : 'reviews.report.sent', {name}));
    onClose();
  }

  const blockLabel = t('reviews.report.block', {name});
  const reportLabel = t(
    blocks ? 'reviews.report.sendAndBlock' : 'reviews.report.send',
  );
  return (
    <ConfirmSheet
      kind="main"
      title={t('reviews.report.title')}
      confirmLabel={reason ? reportLabel : blockLabel}
      missing={!reason && !blocks && t('reviews.report.needsChoice')}
      onConfirm={send}
      onClose={onClose}>
      <Stack gap="xs">
        <Text variant="subtitle">{t('reviews.report.question')}</Text>
        <Text color="caption">{t('reviews.report.hint')}</Text>
      </Stack>
      <Stack
        gap="none"
        role="radiogroup"
        aria-label={t('reviews.report.question')}>
        {REPORT_REASONS.map(each => (
          <Choice
            key={each}
            label={t(`reviews.reasons.${each}`)}
            checked={each === reason}
            onPress={() => setReason(each === reason ? null : each)}
          />
        ))}
      </Stack>
      <Choice
        boxed
        role="checkbox"
        label={blockLabel}
        detail={t('reviews.report.blockHint')}
        checked={blocks}
        onPress={() => setBlocks(!blocks)}
      />
    </ConfirmSheet>
  );
}
