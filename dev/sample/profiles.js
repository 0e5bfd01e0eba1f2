const traveler = (displayName, country) => ({displayName, country});

const staff = (displayName, preferredLanguage = 'ko') => ({
  role: 'staff',
  displayName,
  country: 'KR',
  preferredLanguage,
});

export const PEOPLE = {
  hana: {role: 'curator', displayName: 'Hana Lee', country: 'KR'},

  maya: traveler('Maya Chen', 'US'),
  aiko: traveler('Aiko Mori', 'JP'),
  amara: traveler('Amara Okafor', 'GB'),
  brad: traveler('Brad Tanner', 'US'),
  chloe: traveler('Chloé Marchand', 'FR'),
  daniel: traveler('Daniel Reyes', 'US'),
  hannah: traveler('Hannah Walsh', 'AU'),
  ingrid: traveler('Ingrid Lindqvist', 'SE'),
  lukas: traveler('Lukas Brandt', 'DE'),
  mateo: traveler('Mateo Álvarez', 'MX'),
  noah: traveler('Noah Tremblay', 'CA'),
  nur: traveler('Nur Aisyah', 'MY'),
  omar: traveler('Omar Haddad', 'AE'),
  priya: traveler('Priya Nair', 'IN'),
  sofia: traveler('Sofia Bellini', 'IT'),
  wei: traveler('Wei Ling Tan', 'SG'),

  jisoo: staff('Jisoo Park', 'en'),
  minjun: staff('김민준'),
  bora: staff('Bora Kang', 'en'),
  cheolsu: staff('박철수'),
  doyun: staff('이도윤'),
  eunji: staff('송은지'),
  haeun: staff('Haeun Jung', 'en'),
  jihoon: staff('Jihoon Bae', 'en'),
  miyoung: staff('고미영'),
  sangho: staff('한상호'),
  seoyeon: staff('최서연'),
  sora: staff('양소라'),
  sumin: staff('오수민'),
  taeyang: staff('Taeyang Lim', 'en'),
  youngja: staff('윤영자'),
  yuna: staff('Yuna Seo', 'en'),
};
