import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mapLinks} from '@ongi/rules/places/mapLinks';

test("a place's name cannot break out of a map link", () => {
  const links = mapLinks({name: 'A&B/(C),#', lat: 37.5, lng: 127});
  const name = 'A%26B%20%20C%20%20%23';
  assert.equal(links.ios, `https://maps.apple.com/?ll=37.5,127&q=${name}`);
  assert.equal(links.android, `geo:37.5,127?q=37.5,127(${name})`);
  assert.equal(links.kakao, `https://map.kakao.com/link/map/${name},37.5,127`);
});

test('a place with no pin is searched for by its Korean address, if it has any', () => {
  const place = {name: 'Pine', lat: null, address: 'Seoul', addressKo: '서울'};
  assert.equal(
    decodeURI(mapLinks(place).naver),
    'https://map.naver.com/p/search/서울',
  );
  assert.equal(mapLinks({...place, address: null, addressKo: null}), null);
});
