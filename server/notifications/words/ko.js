// What a desk reads. Travelers always read English.
const canceler = ({byCurator}) => (byCurator ? 'Ongi 운영팀이' : '고객이');

export const korean = {
  labels: {
    time: '방문 일시',
    currentTime: '현재 확정된 시간',
    requestedTimes: '희망 시간 (한국 시간)',
    place: '매장',
    program: '프로그램',
    guest: '고객',
    party: '인원',
    code: '예약 코드',
    reason: '사유',
    message: '메시지',
  },
  guests: count => `${count}명`,
  orOthers: (time, count) => `${time} 외 ${count}개`,
  originalHolds: time => `기존 예약(${time})은 그대로 유지됩니다.`,
  changeEndedToo: '대기 중이던 시간 변경 요청도 함께 취소되었습니다.',

  desk: {
    open: '예약함에서 열기',
    footnote: ({place}) =>
      `Ongi에서 ${place} 예약을 담당하고 계셔서 보내 드리는 메일입니다. 고객의 메모와 요청 사항은 예약함에서만 볼 수 있습니다.`,
    requested: {
      title: '새 예약 요청',
      lead: () =>
        '고객이 답변을 기다리고 있습니다. 희망 시간 중 하나를 확정하거나 요청을 거절해 주세요.',
    },
    changeRequested: {
      title: '시간 변경 요청',
      lead: () => '새 희망 시간 중 하나를 확정하거나 요청을 거절해 주세요.',
    },
    unanswered: {
      title: '답변을 기다리는 요청이 있습니다',
      lead: () =>
        '고객이 아직 답변을 받지 못했습니다. 마지막 희망 시간이 되면 요청이 자동으로 취소됩니다.',
    },
    requestCanceled: {
      title: '예약 요청 취소',
      lead: about =>
        `${canceler(about)} 이 요청을 취소했습니다. 답변하지 않으셔도 됩니다.`,
    },
    changeCanceled: {
      title: '시간 변경 요청 취소',
      lead: about =>
        `${canceler(about)} 시간 변경 요청을 취소했습니다. 답변하지 않으셔도 됩니다.`,
    },
    visitCanceled: {
      title: '예약 취소',
      lead: about =>
        `${canceler(about)} 확정된 예약을 취소했습니다. 이 시간에 다른 예약을 받으셔도 됩니다.`,
    },
    visitMessage: {
      title: '고객 메시지',
      lead: () => '방문 예정인 고객이 메시지를 보냈습니다.',
    },
    uncompleted: {
      title: '방문이 끝났나요?',
      lead: () =>
        '고객이 후기를 남길 수 있도록 방문 완료로 표시해 주세요. 방문하지 않았다면 노쇼로 취소해 주세요.',
    },
  },
};
