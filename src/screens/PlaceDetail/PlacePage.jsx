import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {useReducedMotion} from '../../components/hooks/useReducedMotion.js';
import {BelowFold} from '../../components/layout/BelowFold.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {unringed, usePaneFocus} from '../../components/screen/focus.js';
import {ActionBar, ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {RatingsBlock} from '../PlaceReviews/RatingsBlock.jsx';
import {BeforeYouBook} from './BeforeYouBook.jsx';
import {Character} from './Character.jsx';
import {Gallery} from './Gallery.jsx';
import {GettingThere} from './GettingThere.jsx';
import {Hours} from './Hours.jsx';
import {Programs} from './Programs.jsx';
import {TitleBlock} from './TitleBlock.jsx';

// What a draft may still lack.
const BLANK_PLACE = {
  photos: [],
  highlights: [],
  programs: [],
  facts: {},
  closedWeeks: [],
  closedHolidays: [],
};

function Practicalities({place}) {
  const {t} = useTranslation();
  return (
    <>
      <BeforeYouBook facts={place.facts} />
      <Hours place={place} />
      <GettingThere place={place} />
      {place.refundPolicy ? (
        <Section title={t('discover.place.policy')}>
          <Text>{place.refundPolicy}</Text>
        </Section>
      ) : null}
    </>
  );
}

/** A place as travelers read it. A `preview` leads nowhere and leaves the reviews out. */
export function PlacePage({
  place: given,
  preview,
  titleAction,
  onOpenProgram,
  onOpenReviews,
}) {
  const {t} = useTranslation();
  const place = {...BLANK_PLACE, ...given};
  const page = useRef(null);
  const animated = !useReducedMotion();
  const programsTop = useRef(0);
  const [jumps, setJumps] = useState(0);
  const programsFocus = usePaneFocus(jumps);
  useEffect(() => {
    if (jumps > 0) {
      page.current.scrollTo({y: programsTop.current, animated});
    }
  }, [jumps, animated]);
  return (
    <>
      <ScrollBody ref={page}>
        <View
          onLayout={({nativeEvent}) =>
            (programsTop.current = nativeEvent.layout.height)
          }>
          {place.photos.length > 0 && (
            <Gallery key={place.photos.join()} photos={place.photos} />
          )}
          <TitleBlock
            place={place}
            action={titleAction}
            onOpenReviews={onOpenReviews}
          />
          <Character place={place} />
        </View>
        <BelowFold isWanted={jumps > 0}>
          <View {...programsFocus} style={unringed}>
            <Programs place={place} onOpen={onOpenProgram} />
          </View>
          <Practicalities place={place} />
          {!preview && <RatingsBlock place={place} />}
        </BelowFold>
      </ScrollBody>
      {!preview && place.programs.length > 0 && (
        <ActionBar>
          <Button
            label={t('discover.place.chooseProgram')}
            onPress={() => setJumps(jumps + 1)}
          />
        </ActionBar>
      )}
    </>
  );
}
