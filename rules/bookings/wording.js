import {REASONS} from './vocabulary.js';

/** The fixed lists that screens, pushes and e-mails all put into words. */
export const wording = {
  en: {
    reasons: REASONS,
    visitMessages: {
      late10: '10 minutes late',
      late20: '20 minutes late',
      cannotFindEntrance: "I can't find the entrance",
      arrived: 'I have arrived',
    },
  },
  ko: {
    reasons: {
      fullyBooked: '예약 마감',
      closed: '해당 시간 휴무',
      noTherapist: '가능한 관리사 없음',
      partyTooLarge: '해당 인원 수용 불가',
      cannotMeetPreferences: '요청 사항 반영 불가',
      noShow: '노쇼 (미방문)',
      plansChanged: '일정이 바뀌었습니다',
      unwell: '몸이 좋지 않습니다',
      travelDelay: '이동이 지연되었습니다',
      bookedByMistake: '실수로 예약했습니다',
      noResponse: '응답 없음',
      timeChanged: '시간 변경',
      originalEnded: '변경 대상 예약이 종료됨',
      accountDeleted: '회원 탈퇴',
    },
    visitMessages: {
      late10: '10분 늦습니다',
      late20: '20분 늦습니다',
      cannotFindEntrance: '입구를 찾지 못하고 있습니다',
      arrived: '도착했습니다',
    },
  },
};
