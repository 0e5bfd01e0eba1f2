import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Icon} from '../../components/Icon.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {useSetPausedMutation} from '../../store/desk.js';
import {useDeskWords} from '../DeskBooking/useDeskWords.js';

const looks = {
  taking: {icon: 'check-circle', color: 'brand', kind: 'outline'},
  paused: {icon: 'pause-circle', color: 'danger', kind: 'main'},
};

export function PauseControl({place}) {
  const {t, placeName} = useDeskWords();
  const [setPaused] = useSetPausedMutation();
  const {attempt, pending, problem} = useAttempt(() =>
    setPaused(!place.requestsPaused).unwrap(),
  );
  const state = place.requestsPaused ? 'paused' : 'taking';
  const {icon, color, kind} = looks[state];
  return (
    <Band>
      <Stack padded>
        <Stack gap="xs" aria-live="polite">
          <Text variant="eyebrow">{placeName(place)}</Text>
          <Inline>
            <Icon name={icon} size={24} color={color} />
            <Text variant="title" heading={2} grow>
              {t(`desk.availability.${state}.title`)}
            </Text>
          </Inline>
          <Text>{t(`desk.availability.${state}.help`)}</Text>
        </Stack>
        {!place.published && (
          <Notice message={t('desk.availability.unpublished')} />
        )}
        <ProblemNotice problem={problem} />
        <Button
          kind={kind}
          label={t(`desk.availability.${state}.action`)}
          pending={pending}
          onPress={attempt}
        />
      </Stack>
    </Band>
  );
}
