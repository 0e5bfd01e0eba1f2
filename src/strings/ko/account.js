import {providerNames} from './accountProblems.js';

export {problems} from './accountProblems.js';

const codeWasSent =
  '{{email}} 주소로 메일을 보냈습니다. 인증번호는 {{minutes}}분 동안 유효합니다.';

export default {
  signIn: '로그인',
  notSet: '설정 안 함',
  profileSaved: '프로필을 저장했습니다',
  emailSaved: '이메일 주소를 저장했습니다',
  agreement:
    '계속하면 만 {{age}}세 이상이며, 이용약관에 동의하고 개인정보 처리방침을 확인한 것으로 봅니다.',
  screens: {
    SignUp: '회원가입',
    ResetPassword: '비밀번호 설정',
    EditProfile: '프로필 수정',
    SignInMethods: '로그인 방법',
    ChangePassword: '비밀번호 변경',
    SavedPlaces: '저장한 매장',
    MyReviews: '내 리뷰',
    BlockedAuthors: '차단한 작성자',
    Support: '고객지원',
    SendFeedback: '의견 보내기',
    Terms: '이용약관',
    Privacy: '개인정보 처리방침',
    DeleteAccount: '계정 삭제',
  },
  roles: {traveler: '여행자', staff: '매장 직원', curator: '큐레이터'},
  methods: {email: '이메일', ...providerNames},
  loadProviders: '다른 로그인 방법 불러오기',
  signInWith: {
    apple: 'Apple로 로그인',
    kakao: '카카오 로그인',
    naver: '네이버 로그인',
  },
  fields: {
    email: '이메일',
    password: '비밀번호',
    currentPassword: '현재 비밀번호',
    newPassword: '새 비밀번호',
    passwordHint: '{{min}}자 이상',
    code: '인증번호',
    displayName: '이름',
    nameHint: '매장에 표시되는 이름입니다. 리뷰에는 첫 단어만 표시됩니다.',
    country: '국가',
    preferredLanguage: '사용 언어',
    languageHint: '프로필에만 저장됩니다. 앱 화면은 영어로 표시됩니다.',
    phone: '전화번호',
    phoneHint: '예약을 요청한 매장이 당일 연락을 위해 볼 수 있습니다.',
  },
  picker: {
    choose: '선택',
    search: '검색',
    noMatch: '검색 결과가 없습니다. 영문 이름으로 검색해 보세요.',
  },
  welcome: {
    or: '또는',
    signUp: '회원가입',
    forgot: '비밀번호를 잊으셨나요?',
    signedInAs: '{{name}} 님으로 로그인되어 있습니다',
  },
  reasons: {
    welcome: {
      title: 'Ongi에 오신 것을 환영합니다',
      message: '외국인 손님의 예약 요청을 한국어로 확인하고 답하세요.',
    },
    expired: {
      title: '다시 로그인해 주세요',
      message: '로그인이 만료되었습니다. 입력하던 내용은 그대로 남아 있습니다.',
    },
    request: {
      title: '로그인하고 예약을 요청하세요',
      message: '로그인하면 이 화면으로 바로 돌아옵니다.',
    },
    bookings: {
      title: '내 예약을 한곳에서',
      message: '로그인하면 요청 상태와 방문 패스를 볼 수 있습니다.',
    },
    saved: {
      title: '마음에 드는 매장을 저장하세요',
      message: '로그인하면 어느 기기에서든 다시 볼 수 있습니다.',
    },
    reviews: {
      title: '로그인하고 리뷰를 관리하세요',
      message: '방문 후기를 쓰고, 보고 싶지 않은 작성자를 차단할 수 있습니다.',
    },
    feedback: {
      title: '로그인하고 의견을 보내 주세요',
      message: '답변을 드리려면 로그인이 필요합니다.',
    },
    deletion: {
      title: 'Ongi 계정 삭제',
      message:
        '로그인하면 삭제될 정보를 먼저 안내합니다. 로그인할 수 없다면 아래 고객지원으로 요청해 주세요.',
    },
    desk: {
      title: '매장 계정으로 로그인',
      message: '초대 메일을 받은 주소로 로그인해 주세요.',
    },
    admin: {
      title: '큐레이터 로그인',
      message: 'Ongi 운영자를 위한 화면입니다.',
    },
  },
  code: {
    send: '인증번호 받기',
    have: '이미 인증번호를 받았습니다',
    heading: '이메일을 확인해 주세요',
    resend: '인증번호 다시 받기',
    resent: '새 인증번호를 보냈습니다',
    otherAddress: '다른 주소 사용',
  },
  signUp: {
    heading: '이메일로 시작하기',
    intro:
      '여행자 계정을 만듭니다. 매장 직원은 가입하지 말고 초대 메일의 안내를 따라 주세요.',
    sent: codeWasSent,
    submit: '가입하기',
  },
  reset: {
    heading: '새 비밀번호 설정',
    intro:
      '이메일로 인증번호를 보내 드립니다. 직원으로 초대받으셨다면 여기에서 첫 비밀번호를 설정하세요.',
    sent: '{{email}} 주소가 등록되어 있다면 인증번호가 곧 도착합니다. {{minutes}}분 동안 유효합니다.',
    submit: '저장하고 로그인',
  },
  changeEmail: {
    title: '이메일 변경',
    heading: '새 이메일 주소를 입력하세요',
    intro: '인증을 마치면 이 주소로 로그인하고 알림 메일을 받습니다.',
    sent: codeWasSent,
    submit: '이 주소 사용',
  },
  addEmail: {
    title: '이메일 추가',
    heading: '이메일로도 로그인하세요',
    intro: '어느 브라우저에서나 로그인할 수 있고, 알림 메일도 받습니다.',
    sent: codeWasSent,
    submit: '이 주소 추가',
  },
  password: {
    heading: '새 비밀번호를 정하세요',
    intro: '이 기기에서는 로그인이 유지되고, 다른 기기에서는 로그아웃됩니다.',
    submit: '비밀번호 저장',
    saved: '비밀번호를 저장했습니다',
  },
  again: {
    title: '본인 확인',
    message: '계정 보호를 위해 변경 전에 한 번 더 로그인해 주세요.',
    onPhone:
      '이 기기에서는 연결된 로그인 방법을 쓸 수 없습니다. 휴대폰의 Ongi 앱을 이용해 주세요.',
    submit: '계속',
  },
  myPage: {
    inviteTitle: '어서 오세요',
    invite: '로그인하면 예약을 확인하고 관리할 수 있습니다.',
    activity: '내 활동',
    security: '보안',
    help: '도움말 및 약관',
    account: '계정',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '이 기기로 알림이 오지 않으며, 기기에 저장된 예약 정보가 지워집니다.',
    dismiss: '로그인 유지',
  },
  linking: {
    heading: '계정은 하나, 로그인은 편한 대로',
    intro: '연결된 어느 방법으로든 이 프로필에 로그인합니다.',
    linked: '연결됨',
    link: '연결',
    linkNamed: '{{name}} 연결',
    done: '{{name}} 계정을 연결했습니다',
    unlink: '해제',
    unlinkNamed: '{{name}} 연결 해제',
    unlinkTitle: '{{name}} 연결을 해제할까요?',
    unlinkMessage:
      '더 이상 이 방법으로 로그인할 수 없습니다. 프로필과 예약은 그대로 유지됩니다.',
    keep: '연결 유지',
  },
  feedback: {
    heading: '의견을 들려주세요',
    intro: '보내신 내용은 이름, 이메일 주소와 함께 Ongi 운영팀에 전달됩니다.',
    category: '어떤 내용인가요?',
    categories: {bug: '오류 신고', idea: '제안', other: '기타'},
    text: '내용',
    submit: '보내기',
    sent: '의견을 보내 주셔서 감사합니다',
  },
  deletion: {
    goes: '삭제되는 정보',
    stays: '남는 정보',
    liveBookings_other:
      '진행 중인 예약 {{count}}건이 취소되고 매장에 안내됩니다.',
    profile: {
      label: '프로필',
      text: '이름, 이메일 주소, 전화번호, 국가, 저장한 매장',
    },
    methods: {
      label: '로그인 방법',
      text: '모든 기기에서 로그아웃되고 Apple, 카카오, 네이버 연결이 해제됩니다.',
    },
    reviews: {label_other: '리뷰 {{count}}개', text: '글, 사진, 별점'},
    words: {
      label: '작성한 내용',
      text: '보낸 의견, 본인 예약에 남긴 메모와 요청 사항',
    },
    bookings: {
      label: '익명의 예약 기록',
      text: '프로그램, 일시, 인원, 처리 결과는 매장에 남습니다.',
    },
    work: {
      label: '업무 기록',
      text: '매장 정보와 사진, 예약 처리 내역은 이름 없이 남습니다.',
    },
    sure: '삭제 후 되돌릴 수 없음을 확인했습니다',
    tickFirst: '위 항목에 체크해 주세요',
    submit: '계정 삭제',
    done: '계정이 삭제되었습니다',
  },
  contact: {
    write: '이메일 보내기',
    call: '전화하기',
    noMailApp: '이 기기에 메일 앱이 없습니다',
    retry: '연락처 다시 불러오기',
  },
};
