import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findAbusiveWord} from '../../../server/reviews/abuse.js';
import {presentAuthor} from '../../../server/reviews/authors.js';

test('an abusive word is found as typed, also in disguise', () => {
  for (const word of [
    'fucking',
    'FUUUCK',
    'sh1t',
    'bullshit',
    'b!tch',
    'a$$hole',
    'ｆｕｃｋ',
  ]) {
    assert.equal(
      findAbusiveWord(`🌿 좋아요, but what a ${word} of a day`),
      word,
    );
  }
});

test('ordinary spa words, place names and numbers pass', () => {
  const phrases = [
    'The massage therapist and her assistant did a skin analysis',
    'Grapeseed and rapeseed oil, cumin, cucumber and shiitake tea',
    'Shiatsu, then sikhye and Assam in the jjimjilbang',
    'Same-sex baths, a unisex lounge and a vaginal steam',
    'You feel a small prick. It eased my spastic muscles and a niggling ache',
    'Room 455 cost ₩45500, or 8008 points',
    'From Fukuoka to Dongdaemun, Sinsa-dong, Wangsimni, Hoegi and Gwanak',
    'Haevichi, Bitgaram, Sebitseom, Anam, Bukchon and Sokcho',
    'A chink of light, a cocktail and a sturdy pen is all',
  ];
  assert.deepEqual(phrases.map(findAbusiveWord).filter(Boolean), []);
});

test('an author is shown by first name, unless that is an address or abuse', () => {
  const names = ['Maya Chen', '김민지', 'maya@ongi.test', 'Fuckface Jones'];
  assert.deepEqual(
    names.map(displayName => presentAuthor({displayName}).name),
    ['Maya', '김민지', null, null],
  );
});
