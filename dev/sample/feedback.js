import {HOUR_MS} from '@ongi/rules/time';
import {insertion, sql} from '../../server/database/sql.js';

const FEEDBACK = [
  {
    from: 'lukas',
    hoursAgo: 410,
    category: 'bug',
    handled: true,
    text: 'The directions for Brickworks said Exit 3, but Exit 4 is much closer.',
  },
  {
    from: 'nur',
    hoursAgo: 150,
    category: 'idea',
    text: 'I would love a filter for places with fully private rooms.',
  },
  {
    from: 'miyoung',
    hoursAgo: 77,
    category: 'other',
    text: '귤 수확철에 맞춰 새 프로그램을 올리고 싶습니다. 사진은 어디로 보내면 될까요?',
  },
  {
    from: 'noah',
    hoursAgo: 30,
    category: 'bug',
    text: 'The pin for Slow Steps is one lane too far east. We ended up in a dumpling shop (no regrets).',
  },
  {
    from: 'sofia',
    hoursAgo: 5,
    category: 'idea',
    text: 'Please add Gyeongju and Jeonju! We used Ongi all through Seoul and Busan and missed it in between.',
  },
];

export async function addFeedback(tx, people, now) {
  for (const {from, hoursAgo, ...content} of FEEDBACK) {
    const createdAt = new Date(now - hoursAgo * HOUR_MS);
    const fields = {...content, userId: people[from].id, createdAt};
    await tx.many(sql`insert into feedback ${insertion(fields)}`);
  }
}
