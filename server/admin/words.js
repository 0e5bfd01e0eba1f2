export const invitationWords = {
  en: ({name, place}) => ({
    subject: `You are invited to answer requests for ${place} on Ongi`,
    heading: `Welcome to Ongi, ${name}`,
    paragraphs: [
      `You have been added to the staff of ${place}. Visitors to Korea send booking requests through Ongi, and you confirm a time or decline.`,
      'To begin, set a password. We will e-mail you a code to check that this address is yours.',
    ],
    actionLabel: 'Set your password',
    footnote:
      'This invitation does not expire. If you already have an Ongi password, just sign in with it.',
  }),
  ko: ({name, place}) => ({
    subject: `[Ongi] ${place}의 예약 담당자로 초대되었습니다`,
    heading: `${name}님, Ongi에 오신 것을 환영합니다`,
    paragraphs: [
      `${place}의 직원으로 등록되었습니다. 한국을 찾은 여행객이 Ongi로 예약을 요청하면, 시간을 확정하거나 거절하실 수 있습니다.`,
      '먼저 비밀번호를 설정해 주세요. 본인 확인을 위한 인증 코드를 이메일로 보내 드립니다.',
    ],
    actionLabel: '비밀번호 설정',
    footnote:
      '이 초대는 만료되지 않습니다. 이미 Ongi 비밀번호가 있다면 그대로 로그인하시면 됩니다.',
  }),
};
