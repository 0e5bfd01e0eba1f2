import {
  CODE_DIGITS,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PHONE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@ongi/rules/accounts/limits';
import {PROVIDER_NAMES} from '@ongi/rules/accounts/methods';
import {
  accountProblems,
  accountRefusals,
  providerRefusals,
} from '@ongi/rules/accounts/refusals';
import {MAX_FEEDBACK_LENGTH} from '@ongi/rules/feedback';
import {fieldProblems} from '@ongi/rules/refusals';

export const providerNames = {apple: 'Apple', kakao: '카카오', naver: '네이버'};

const ofProviders = Object.entries(PROVIDER_NAMES).flatMap(
  ([provider, english]) =>
    Object.entries({
      unfinished:
        '로그인을 마치지 못했습니다. 연결을 확인하고 다시 시도해 주세요',
      refused: '로그인이 확인되지 않았습니다. 다시 시도해 주세요',
      down: '서비스가 응답하지 않습니다. 잠시 후 다시 시도해 주세요',
    }).map(([kind, words]) => [
      providerRefusals[kind](english).message,
      `${providerNames[provider]} ${words}`,
    ]),
);

const ofLengths = [
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_FEEDBACK_LENGTH,
].map(max => [fieldProblems.tooLong(max), `${max}자 이내로 입력해 주세요`]);

export const problems = {
  ...Object.fromEntries([...ofProviders, ...ofLengths]),
  [fieldProblems.tooShort(MIN_PASSWORD_LENGTH)]:
    `${MIN_PASSWORD_LENGTH}자 이상 입력해 주세요`,
  [accountRefusals.wrongCredentials.message]:
    '이메일 또는 비밀번호가 올바르지 않습니다',
  [accountRefusals.signInAgain.message]:
    '본인 확인을 위해 다시 로그인해 주세요',
  [accountRefusals.otherPerson.message]: '이 프로필에 연결된 계정이 아닙니다',
  [accountRefusals.providerOff.message]: '지원하지 않는 로그인 방법입니다',
  [accountRefusals.linkedElsewhere.message]:
    '이미 다른 Ongi 프로필에 연결된 계정입니다',
  [accountRefusals.alreadyLinked.message]:
    '같은 종류의 다른 계정이 연결되어 있습니다. 먼저 해제해 주세요',
  [accountRefusals.lastMethod.message]:
    '유일한 로그인 방법입니다. 해제하려면 다른 방법을 먼저 연결해 주세요',
  [accountRefusals.deskNeedsEmail.message]:
    '예약 요청 알림을 받는 주소라서 해제할 수 없습니다',
  [accountRefusals.noEmailMethod.message]:
    '비밀번호를 설정하려면 먼저 이메일을 추가해 주세요',
  [accountRefusals.lastCurator.message]:
    '유일한 큐레이터입니다. 다른 큐레이터를 추가한 뒤 탈퇴할 수 있습니다',
  [accountProblems.notACode]: `이메일로 받은 숫자 ${CODE_DIGITS}자리를 입력해 주세요`,
  [accountProblems.wrongCode]:
    '인증번호가 틀렸거나 만료되었습니다. 가장 최근 메일을 확인하거나 새로 받아 주세요',
  [accountProblems.wrongPassword]: '비밀번호가 올바르지 않습니다',
  [accountProblems.notAToken]: '올바른 토큰이 아닙니다',
  [accountProblems.notACountry]: '목록에서 국가를 선택해 주세요',
  [accountProblems.notALanguage]: '목록에서 언어를 선택해 주세요',
  [accountProblems.notAPhone]:
    '010-1234-5678 형식으로 입력해 주세요. 해외 번호는 국가번호가 필요합니다',
};
