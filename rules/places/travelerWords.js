// How travelers say what the catalog has other words for. Write them in the singular.
const PHRASEBOOK = [
  {
    said: 'jetlag jetlagged lagged flight flying layover redeye',
    meant: ['jet lag'],
  },
  {said: 'sleep sleepless sleepy insomnia', meant: ['jet lag', 'sleep']},
  {
    said: 'sore soreness stiff stiffness tight tense knot cramp ache aching achy hurt pain painful backache headache neck shoulder back',
    meant: ['muscle tension', 'tension relief'],
  },
  {
    said: 'puffy depuff swollen bloated bloating edema oedema lymph lymphatic',
    meant: ['puffiness', 'swelling care'],
  },
  {
    said: 'tired tiredness exhausted exhaustion drained weary worn energy',
    meant: ['fatigue', 'recovery'],
  },
  {said: 'hangover hungover workout hike hiking', meant: ['recovery']},
  {
    said: 'stressed anxious anxiety burnout burnt burned overwhelmed',
    meant: ['stress'],
  },
  {
    said: 'relaxing relaxed unwind calm calming chill pamper pampering',
    meant: ['relaxation'],
  },
  {
    said: 'wrinkle sagging saggy aging ageing antiaging lift lifting tightening',
    meant: ['skin firming'],
  },
  {
    said: 'face eye',
    meant: ['face', 'facial', 'puffiness', 'skin firming'],
  },
  {
    said: 'feet leg ankle calves',
    meant: ['foot', 'feet', 'swelling care', 'fatigue'],
  },
  {said: 'facial', meant: ['face', 'aesthetic']},
  {said: 'foot', meant: ['feet']},
  {said: 'skincare beauty kbeauty esthetic', meant: ['aesthetic']},
  {said: 'massage', meant: ['bodycare', 'muscle tension', 'tension relief']},
  {said: 'wellness', meant: ['holistic', 'spa']},
  {
    said: 'sauna bathhouse jjimjilbang',
    meant: ['sauna', 'bathhouse', 'jjimjil'],
  },
  {said: 'scrub exfoliation seshin sesin', meant: ['scrub', 'seshin', 'sesin']},
  {said: 'head hair', meant: ['scalp']},
];

export const MEANINGS = new Map(
  PHRASEBOOK.flatMap(({said, meant}) =>
    said.split(' ').map(word => [word, meant]),
  ),
);

const FILLERS =
  'a an the and or for in at on to of with from near around after out up ' +
  'i im me my am is are have need want feel feeling cant ' +
  'so very really lower upper long good best place care treatment anti k';

export const FILLER_WORDS = new Set(FILLERS.split(' '));
