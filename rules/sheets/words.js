// The other words that sheets use for our columns and choices.

/** Drops case, spacing and punctuation. */
export const wordKey = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-.,:*()[\]/']/g, '');

/** Gives a lookup from any of `values`, or its `a|b` synonyms, to that value. */
export function dictionary(values, synonyms = {}) {
  const meanings = new Map(
    values.flatMap(value =>
      [`${value}`, ...(synonyms[value]?.split('|') ?? [])].map(word => [
        wordKey(word),
        value,
      ]),
    ),
  );
  return word => meanings.get(wordKey(word));
}

const PLACE_NAME =
  'place|place name|shop name|business name|업소명|상호|상호명|업체명|사업장명|매장명';

export const HEADER_WORDS = {
  places: {
    ref: 'reference|업소아이디|관리번호',
    name: `${PLACE_NAME}|이름`,
    nameKo: 'name in Korean|Korean name|한글명',
    category: '분류|분류코드명|업종|카테고리',
    area: '지역',
    address: 'addr|영문 주소',
    addressKo: 'address in Korean|Korean address|주소|업소 주소|도로명 주소',
    lat: 'latitude|위도',
    lng: 'lon|long|longitude|경도',
    coordinates: 'lat, lng|좌표',
    phone: 'tel|telephone|phone number|전화|전화번호|업소 전화번호|연락처',
    hours: 'opening hours|business hours|영업시간|운영시간',
    closed: 'closing days|closed days|closed on|휴무|휴무일|정기휴무',
    nearestStation: 'station|가까운 역',
    directions: '오시는 길|찾아오시는 길',
    refundPolicy:
      'cancellation policy|refund and cancellation policy|환불 규정',
    admits: 'who is admitted|이용 대상',
    tattoos: 'tattoo|문신|타투',
    pregnancy: '임산부',
    english: 'English spoken|영어 응대',
    foreignCards: '해외 카드',
  },
  programs: {
    ref: 'reference',
    placeRef: 'place reference|업소아이디',
    placeName: PLACE_NAME,
    title: 'program|program name|프로그램|프로그램명',
    titleKo: 'title in Korean|Korean title',
    durationMin: 'duration|minutes|duration in minutes|소요시간',
    priceKrw: 'price|price in won|가격|요금',
    concerns: 'concern|recommended for',
    description: '설명',
    includes: 'what is included|포함 사항',
  },
};

export const CATEGORY_WORDS = {
  spa: '스파',
  aesthetic: 'aesthetics|esthetic|에스테틱|피부관리',
  bodycare: '바디케어',
  holistic: '홀리스틱',
};

export const CONCERN_WORDS = {
  recovery: '회복',
  relaxation: '휴식',
  'swelling care': 'swelling|부종 관리',
  'tension relief': '긴장 완화',
  'skin firming': '피부 탄력',
  'jet lag care': 'jet lag|시차 적응',
  'muscle tension': '근육 긴장',
  fatigue: '피로',
  puffiness: '붓기',
  stress: '스트레스',
};

const YES = 'yes|y|true|o|○|예|네|가능';
const NO = 'no|n|false|x|×|아니오|아니요|불가|불가능';

export const BOOLEAN_WORDS = {true: `${YES}|1`, false: `${NO}|0`};

export const FACT_WORDS = {
  admits: {
    everyone: 'all|anyone|누구나|남녀 공용',
    adults: 'adults only|성인|성인 전용',
    women: 'women only|여성|여성 전용',
    men: 'men only|남성|남성 전용',
  },
  tattoos: {
    welcome: `${YES}|ok|allowed`,
    covered: 'must be covered|가리면 가능',
    refused: `${NO}|not allowed|no tattoos`,
  },
  nudity: {
    none: 'no|clothed|없음',
    partial: 'partly|부분 탈의',
    required: 'nude|전체 탈의',
  },
  pregnancy: {
    welcome: `${YES}|ok`,
    ask: 'ask first|문의|사전 문의',
    unsuitable: `${NO}|not suitable`,
  },
  english: {fluent: '유창|능통', basic: 'some|a little|기본|조금', none: NO},
  foreignCards: {accepted: `${YES}|ok`, refused: `${NO}|not accepted`},
};
