import {MAX_REASON_LENGTH} from '@ongi/rules/bookings/limits';
import {bookingProblems, bookingRefusals} from '@ongi/rules/bookings/refusals';
import {MAX_CLOSING_DAYS_AHEAD} from '@ongi/rules/desk/limits';
import {closingProblems} from '@ongi/rules/desk/refusals';
import {fieldProblems} from '@ongi/rules/refusals';

export default {
  deletedGuest: '탈퇴한 고객',
  inbox: {
    new: {
      tab: '새 요청',
      order: '희망 시간이 빠른 순',
      empty: '새 요청이 없습니다',
      emptyHelp: '고객이 요청을 보내면 바로 여기에 표시됩니다.',
    },
    upcoming: {
      tab: '방문 예정',
      order: '방문 시간순',
      empty: '방문 예정인 예약이 없습니다',
      emptyHelp: '요청을 확정하면 여기에 표시됩니다.',
    },
    past: {
      tab: '지난 예약',
      order: '최근 변경순',
      empty: '지난 예약이 없습니다',
      emptyHelp: '완료되거나 취소된 예약은 여기에 보관됩니다.',
    },
    curatorHelp: '직원이 없는 매장의 요청은 여기에서 처리합니다.',
    pickOne: '예약을 선택해 주세요',
    pickOneHelp: '여기에서 내용을 확인하고 바로 처리할 수 있습니다.',
    openAvailability: '휴무 관리로 이동',
  },
  row: {
    otherTimes: '외 {{amount}}개',
    change: '시간 변경',
    toComplete: '완료 처리 대기',
  },
  booking: {
    title: '예약 상세',
    code: '예약 코드 {{code}}',
    price: '1인 {{price}}, 현장 결제',
    call: '{{phone}} 전화 걸기',
    focus: '{{area}} 집중',
    wishes: '고객 요청 사항',
    note: '메모 (번역되지 않은 원문)',
    guestSays: '고객 메시지: {{message}}',
    suggested: '제안한 다른 시간 · 한국 시간',
    staffAnswer:
      '확정과 거절은 매장 직원이 합니다. 운영자는 취소만 할 수 있습니다.',
  },
  change: {
    from: '시간 변경 요청입니다. 기존 예약: {{time}}',
    effect: '확정하면 기존 예약은 취소되고, 거절하면 그대로 유지됩니다.',
    waiting:
      '고객이 시간 변경을 요청했습니다. 새 시간을 확정하기 전까지는 이 예약이 유지됩니다.',
    openRequest: '변경 요청 보기',
    openBooking: '변경된 예약 보기',
  },
  times: {
    title: '희망 시간',
    started: '이미 지난 시간입니다',
    clear: '전후로 확정된 예약 없음',
    overlapping: '겹치는 예약 {{from}}–{{until}} · {{party}}',
    nearby: '전후 예약 {{from}}–{{until}} · {{party}}',
    moreVisits: '외 {{amount}}건',
  },
  history: {
    title: '처리 내역',
    formerStaff: '탈퇴한 직원',
    events: {
      requested: '예약 요청',
      confirmed: '예약 확정',
      declined: '요청 거절',
      canceled: '예약 취소',
      completed: '방문 완료',
      lapsed: '응답이 없어 자동 취소',
      replaced: '다른 시간으로 변경',
      withdrawn: '시간 변경 요청 철회',
      message: '메시지: {{message}}',
    },
  },
  confirm: {
    at: '{{time}} 확정',
    pickTime: '시간을 선택해 주세요',
    overlaps_other: '확정된 예약 {{count}}건과 겹칩니다',
  },
  complete: {action: '방문 완료 처리', notYet: '아직 방문 전입니다'},
  decline: {open: '거절', title: '요청을 거절할까요?', submit: '요청 거절하기'},
  cancel: {
    open: '예약 취소',
    withReason: '사유를 입력하고 취소',
    title: '예약을 취소할까요?',
    submit: '예약 취소하기',
  },
  reason: {
    told: '{{name}} 님에게 사유와 함께 바로 안내됩니다. 되돌릴 수 없습니다.',
    label: '사유',
    other: '직접 입력',
    ownWords: '사유 입력',
    hint: '직접 입력한 내용은 번역되지 않고 그대로 전달됩니다. 가능하면 영어로 적어 주세요.',
    missing: '사유를 선택하거나 입력해 주세요',
    none: '입력된 사유 없음',
  },
  otherTimes: {
    open: '다른 시간 제안',
    hint: '원하시면 {{amount}}개까지 제안할 수 있습니다. 고객은 한 번만 눌러 다시 요청합니다.',
    limit: '다른 시간은 {{amount}}개까지 제안할 수 있습니다',
    noneLeft: '이 날짜에는 남은 시간이 없습니다.',
    lost: '더 이상 예약할 수 없는 시간입니다: {{times}}. 삭제하거나 다른 시간을 선택해 주세요.',
    someLost: '더 이상 예약할 수 없는 시간이 있습니다. 다시 선택해 주세요.',
  },
  done: {
    confirm: '확정했습니다. 고객에게 안내됩니다',
    decline: '거절했습니다. 고객에게 안내됩니다',
    cancel: '취소했습니다. 고객에게 안내됩니다',
    complete: '방문 완료로 처리했습니다',
  },
  today: {
    search: '예약 코드 또는 이름 검색',
    order: '오늘의 예약',
    matches: '오늘 이후 예약 검색 결과',
    empty: '오늘은 예약이 없습니다',
    emptyHelp: '확정된 예약은 방문 당일 여기에 표시됩니다.',
    noMatch: '일치하는 예약이 없습니다',
    noMatchHelp:
      '고객 화면의 예약 코드를 확인해 주세요. 아직 확정하지 않은 요청은 예약함에 있습니다.',
    clearSearch: '검색어 지우기',
  },
  availability: {
    taking: {
      title: '예약 요청을 받고 있습니다',
      help: '응대가 어려울 때는 새 요청을 잠시 멈출 수 있습니다. 기존 예약은 그대로 유지됩니다.',
      action: '요청 일시 중지',
    },
    paused: {
      title: '예약 요청을 중지했습니다',
      help: '매장 페이지는 계속 보이지만 새 요청은 들어오지 않습니다. 기존 예약은 그대로 유지됩니다.',
      action: '요청 다시 받기',
    },
    unpublished: 'Ongi에서 매장을 공개하기 전까지는 고객에게 보이지 않습니다.',
  },
  closings: {
    title: '임시 휴무일',
    hint: '날짜를 눌러 휴무로 지정하거나 해제하세요.',
    regular:
      '줄이 그어진 날짜는 지난 날짜이거나 정기 휴무일입니다. 정기 휴무일과 영업시간 변경은 마이페이지에서 Ongi에 문의해 주세요.',
    closed: '휴무',
    remaining_other: '예약 {{count}}건',
    checking: '예약을 먼저 확인해야 합니다',
    noneAffected: '영향을 받는 예약이 없습니다.',
    affected_other:
      '휴무와 겹치는 예약이 {{count}}건 있습니다. 자동으로 취소되지 않으니 직접 거절하거나 취소해 주세요.',
    close: {
      title: '{{date}} 휴무 지정',
      help: '이 날짜에는 새 요청을 받지 않습니다.',
      action: '휴무로 지정',
      done: '{{date}} 휴무로 지정했습니다',
    },
    reopen: {
      title: '{{date}} 휴무',
      help: '휴무를 해제하면 다시 요청을 받습니다.',
      action: '휴무 해제',
      done: '{{date}} 휴무를 해제했습니다',
    },
  },
};

export const problems = {
  [bookingRefusals.alreadyUpdated.message]: '이미 처리된 요청입니다',
  [bookingRefusals.keyReused.message]: '앞서 보낸 내용으로 이미 처리되었습니다',
  [bookingRefusals.notStarted.message]: '아직 방문 시간이 되지 않았습니다',
  [bookingRefusals.placeHasStaff.message]:
    '이 매장의 요청은 매장 직원이 처리합니다',
  [bookingProblems.slotNotRequested]: '고객의 희망 시간 중에서 선택해 주세요',
  [bookingProblems.slotStarted]: '이미 지난 시간입니다',
  [bookingProblems.earlyNoShow]:
    '노쇼는 예약 시간이 지난 뒤에 처리할 수 있습니다',
  [closingProblems.outOfRange]: `오늘부터 ${MAX_CLOSING_DAYS_AHEAD}일 이내의 날짜를 선택해 주세요`,
  [fieldProblems.tooLong(MAX_REASON_LENGTH)]:
    `${MAX_REASON_LENGTH}자 이내로 입력해 주세요`,
};
