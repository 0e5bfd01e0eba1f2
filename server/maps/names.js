import {romanize} from 'es-hangul';

const NAME_FIELDS = ['name:en', 'name_en', 'name:latin', 'name:ko', 'name'];
const LATIN = /^[\p{Script=Latin}\p{Nd}\p{P} ]+$/u;

/** Spelt as on street signs: 수표로28길 is "Supyo-ro 28-gil". */
const romanized = name =>
  name
    .replace(/(?<=.)(대로|로|길)(?= ?\d+[가-힣]?길|$)/g, '-$1')
    .replace(/(?<=[가-힣])(?=\d)/g, ' ')
    .replace(/[가-힣]+/g, hangul => romanize(hangul))
    .replace(/(?<=^| )[a-z]/g, initial => initial.toUpperCase());

/** A feature's name in Latin letters. Tiles put Hangul in any of the fields. */
export function latinNameOf(properties) {
  const names = NAME_FIELDS.map(field =>
    String(properties[field] ?? '').trim(),
  );
  const isLatin = name => LATIN.test(name);
  return names.find(isLatin) ?? names.map(romanized).find(isLatin);
}
