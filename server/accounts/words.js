import {CODE_MINUTES} from '@ongi/rules/accounts/limits';

/** The name of a profile whose provider gave none. */
export const UNNAMED = 'Traveler';

export const words = {
  en: {
    codes: {
      signUp: {
        subject: 'Your code to join Ongi',
        heading: 'Welcome to Ongi',
        paragraphs: ['Enter this code in the app to create your account.'],
      },
      reset: {
        subject: 'Your code to set an Ongi password',
        heading: 'Set a new password',
        paragraphs: ['Enter this code in the app, then choose your password.'],
      },
      newAddress: {
        subject: 'Your code to confirm this address',
        heading: 'Confirm your e-mail address',
        paragraphs: [
          'Enter this code in the app to use this address with Ongi.',
        ],
      },
    },
    codeFootnote: `The code works once, for ${CODE_MINUTES} minutes. Share it with nobody. If you did not ask for it, you can ignore this e-mail.`,
    addressTaken: {
      subject: 'You already have an Ongi account',
      heading: 'This address already has an account',
      paragraphs: [
        'Somebody, probably you, tried to register this address with Ongi again. Sign in with it instead, or set a new password if you have forgotten yours.',
      ],
      footnote:
        'If it was not you, there is nothing to do. Your account has not changed.',
    },
    setPassword: 'Set a new password',
    addressChanged: {
      subject: 'Your Ongi e-mail address was changed',
      heading: 'Your account has a new address',
      paragraphs: [
        'This address no longer signs in to Ongi, and gets no more e-mails about bookings.',
      ],
      footnote:
        'If you made this change, there is nothing to do. If not, contact us at once.',
    },
    getSupport: 'Contact support',
  },
  ko: {
    codes: {
      reset: {
        subject: 'Ongi 비밀번호 설정 인증번호',
        heading: '새 비밀번호 설정',
        paragraphs: ['앱에 아래 인증번호를 입력한 뒤 비밀번호를 정해 주세요.'],
      },
      newAddress: {
        subject: 'Ongi 이메일 확인 인증번호',
        heading: '이메일 주소 확인',
        paragraphs: [
          '이 주소를 사용하려면 앱에 아래 인증번호를 입력해 주세요.',
        ],
      },
    },
    codeFootnote: `인증번호는 ${CODE_MINUTES}분 동안 한 번만 사용할 수 있습니다. 다른 사람에게 알려 주지 마세요. 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.`,
    addressTaken: {
      subject: '이미 Ongi 계정이 있습니다',
      heading: '이미 가입된 이메일 주소입니다',
      paragraphs: [
        '이 주소를 Ongi에 다시 등록하려는 요청이 있었습니다. 기존 계정으로 로그인하시거나, 비밀번호를 잊으셨다면 새로 설정해 주세요.',
      ],
      footnote:
        '본인이 요청하지 않았다면 따로 하실 일은 없습니다. 계정은 변경되지 않았습니다.',
    },
    setPassword: '새 비밀번호 설정',
    addressChanged: {
      subject: 'Ongi 이메일 주소가 변경되었습니다',
      heading: '계정의 이메일 주소가 변경되었습니다',
      paragraphs: [
        '이제 이 주소로는 Ongi에 로그인할 수 없으며, 예약 메일도 발송되지 않습니다.',
      ],
      footnote:
        '직접 변경하셨다면 따로 하실 일은 없습니다. 아니라면 즉시 문의해 주세요.',
    },
    getSupport: '문의하기',
  },
};
