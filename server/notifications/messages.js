import {languageOf} from '@ongi/rules/accounts/roles';
import {facts} from './facts.js';
import {joined, linkTo} from './parts.js';
import {topics} from './topics.js';
import {english} from './words/en.js';
import {korean} from './words/ko.js';

const wordsByLanguage = {en: english, ko: korean};

function readingOf(notice, subject) {
  const language =
    notice.audience === 'desk' ? languageOf(subject.reader) : 'en';
  const words = wordsByLanguage[language];
  const context = {...subject, notice, language, words};
  const fact = name => facts[name](context);
  return {
    language,
    words,
    fact,
    topic: topics[notice.audience][notice.topic],
    sentences: words[notice.audience][notice.topic],
    originalHolds:
      subject.booking.originalStatus === 'confirmed' &&
      words.originalHolds(fact('currentTime')),
  };
}

export function pushOf(notice, subject) {
  const {words, fact, topic, sentences, originalHolds} = readingOf(
    notice,
    subject,
  );
  const {bookingId, audience} = notice;
  const suggested =
    topic.facts.includes('suggestedTimes') && fact('suggestedTimes');
  return {
    title: sentences.title,
    body: joined([
      joined(topic.push.map(fact), ' · '),
      suggested && words.traveler.suggestion(suggested.replaceAll('\n', '; ')),
      audience === 'traveler' && originalHolds,
    ]),
    data: {bookingId, audience},
  };
}

export function letterOf(notice, subject, settings) {
  const {language, words, fact, topic, sentences, originalHolds} = readingOf(
    notice,
    subject,
  );
  const {bookingId, audience, byCurator, endedAChange} = notice;
  const about = {place: fact('place'), byCurator};
  // Mail apps fold e-mails with one subject together, which would hide a desk's requests.
  const telling =
    audience === 'desk'
      ? joined([fact('guest'), fact('code')], ' · ')
      : about.place;
  const [headline, ...details] = topic.facts
    .map(name => ({label: words.labels[name], value: fact(name)}))
    .filter(({value}) => value);
  return {
    language,
    subject: `${sentences.title} · ${telling}`,
    heading: sentences.title,
    paragraphs: [
      sentences.lead(about),
      originalHolds,
      endedAChange && words.changeEndedToo,
    ].filter(Boolean),
    headline,
    facts: details,
    action: {
      label: words[audience].open,
      // Somebody who must sign in first does that in their language too.
      url:
        linkTo(settings, audience, bookingId) +
        (language === 'ko' ? '?lang=ko' : ''),
    },
    footnote: words[audience].footnote(about),
  };
}
