import {replacementRefusal} from '@ongi/rules/bookings/request';
import {offerRefusal} from '@ongi/rules/bookings/slots';
import {formatInstant} from '@ongi/rules/format';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Band} from '../../components/layout/Band.jsx';
import {BelowFold} from '../../components/layout/BelowFold.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {ProgramPreview} from '../../components/places/ProgramPreview.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {useServerNow} from '../../store/clock.js';
import {BeforeSending} from './BeforeSending.jsx';
import {NoRequests} from './NoRequests.jsx';
import {PartyField} from './PartyField.jsx';
import {PersonalFields} from './PersonalFields.jsx';
import {SendBar} from './SendBar.jsx';
import {TimeFields} from './TimeFields.jsx';
import {TimeWarnings} from './TimeWarnings.jsx';
import {useAnswerOutlook} from './useAnswerOutlook.js';
import {useHint} from './useHint.js';
import {useRequestForm} from './useRequestForm.js';
import {useReveal} from './useReveal.js';

// With its summary, the bar above the keyboard is taller than other screens'.
const SEND_BAR_CLEARANCE = 168;

export const RequestFields = memo(function FieldsOfRequest({
  place,
  programId,
  original,
  onOutdated,
}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const [hint, showHint] = useHint();
  const {scrollProps, reveal} = useReveal();
  const outlook = useAnswerOutlook(place);
  const {form, hasInput, leaveQuestion} = useRequestForm({
    programId,
    original,
    onOutdated,
  });
  const program = place.programs.find(({id}) => id === programId);
  const offer = useMemo(() => ({place, program, now}), [place, program, now]);
  const refusal =
    offerRefusal(offer) ?? (original && replacementRefusal(offer, original));

  // What has been entered stays in view, since a pause may soon be lifted.
  if (refusal && !(hasInput && program)) {
    return (
      <>
        <NoRequests refusal={refusal} original={original} />
        {leaveQuestion}
      </>
    );
  }
  return (
    <>
      <ScrollBody {...scrollProps} bottomOffset={SEND_BAR_CLEARANCE}>
        <Band>
          <Stack padded>
            <ProgramPreview
              photo={place.photos[0]}
              placeName={place.name}
              title={program.title}
              terms={program}
            />
            {original && (
              <Notice
                tone="good"
                message={t('bookings.form.holds', {
                  time: formatInstant(original.confirmedStart),
                })}
              />
            )}
          </Stack>
        </Band>
        <TimeFields
          form={form}
          offer={offer}
          onHint={showHint}
          onTimesShown={reveal}
        />
        <TimeWarnings form={form} program={program} outlook={outlook} />
        <BelowFold>
          <PartyField control={form.control} />
          <PersonalFields form={form} place={place} />
          <BeforeSending
            control={form.control}
            offer={offer}
            outlook={outlook.text}
          />
        </BelowFold>
      </ScrollBody>
      <SendBar form={form} hint={hint} refusal={refusal} />
      {leaveQuestion}
    </>
  );
});
