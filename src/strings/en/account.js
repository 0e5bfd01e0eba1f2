import {PROVIDER_NAMES} from '@ongi/rules/accounts/methods';

const codeWasSent =
  'We sent an e-mail to {{email}}. Its code works for {{minutes}} minutes.';

export default {
  signIn: 'Sign in',
  notSet: 'Not set',
  profileSaved: 'Profile saved',
  emailSaved: 'E-mail address saved',
  agreement:
    'By continuing, you confirm that you are {{age}} or older, accept the Terms and have read the Privacy policy.',
  screens: {
    SignUp: 'Create account',
    ResetPassword: 'Reset password',
    EditProfile: 'Edit profile',
    SignInMethods: 'Sign-in methods',
    ChangePassword: 'Change password',
    SavedPlaces: 'Saved places',
    MyReviews: 'My Reviews',
    BlockedAuthors: 'Blocked authors',
    Support: 'Support',
    SendFeedback: 'Send Feedback',
    Terms: 'Terms',
    Privacy: 'Privacy',
    DeleteAccount: 'Delete account',
  },
  roles: {traveler: 'Traveler', staff: 'Partner staff', curator: 'Curator'},
  methods: {email: 'E-mail', ...PROVIDER_NAMES},
  // Each provider prescribes the words on its button.
  loadProviders: 'Load the other ways to sign in',
  signInWith: {
    apple: 'Sign in with Apple',
    kakao: 'Login with Kakao',
    naver: 'Log in with Naver',
  },
  fields: {
    email: 'E-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters',
    code: 'Code from the e-mail',
    displayName: 'Display name',
    nameHint: 'The desk greets you by this name. Reviews show its first word.',
    country: 'Country',
    preferredLanguage: 'Preferred language',
    languageHint: 'Kept on your profile. The app itself stays in English.',
    phone: 'Phone',
    phoneHint: 'Places that you request can see it, to reach you on the day.',
  },
  picker: {
    choose: 'Choose',
    search: 'Search',
    noMatch: 'Nothing matches. Try the English name.',
  },
  welcome: {
    or: 'or',
    signUp: 'Create account',
    forgot: 'Forgot password?',
    signedInAs: 'You are signed in as {{name}}',
  },
  reasons: {
    welcome: {
      title: 'Rest well in Korea',
      message:
        'Request a spa visit in English. No phone call, and nothing to pay until you arrive.',
    },
    expired: {
      title: 'Please sign in again',
      message:
        'Your sign-in has ended. Anything that you were typing is still here.',
    },
    request: {
      title: 'Sign in to request a visit',
      message:
        "That is how the place's answer finds you. You'll come straight back here.",
    },
    bookings: {
      title: 'Your visits, in one place',
      message:
        'Sign in to follow your requests and keep your visit passes at hand.',
    },
    saved: {
      title: 'Keep a shortlist',
      message: 'Sign in to save places and find them again on any device.',
    },
    reviews: {
      title: 'Sign in for reviews',
      message: 'Write about your visits, and choose whose reviews you see.',
    },
    feedback: {
      title: 'Sign in to send feedback',
      message: 'That way we know whom to answer.',
    },
    deletion: {
      title: 'Delete your Ongi account',
      message:
        "Sign in, and you'll see what goes before anything is deleted. If you can't sign in here, ask us through Support below.",
    },
    desk: {
      title: 'Sign in to your desk',
      message: 'Use the address that your invitation came to.',
    },
    admin: {
      title: 'Sign in as a curator',
      message: 'This part of Ongi is for the people who run it.',
    },
  },
  code: {
    send: 'Send code',
    have: 'I already have a code',
    heading: 'Check your e-mail',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    otherAddress: 'Use another address',
  },
  signUp: {
    heading: 'Start with your e-mail',
    intro:
      "We'll send a code to check that it is yours. Answers to your requests go there too.",
    sent: codeWasSent,
    submit: 'Create account',
  },
  reset: {
    heading: 'Set a new password',
    intro:
      "We'll send a code to your address. If you were invited as staff, you set your first password here.",
    sent: 'If {{email}} signs in to Ongi, a code is on its way. It works for {{minutes}} minutes.',
    submit: 'Save and sign in',
  },
  changeEmail: {
    title: 'Change e-mail',
    heading: 'What is your new address?',
    intro:
      'Once you confirm it with a code, you sign in with it and get our mail there.',
    sent: codeWasSent,
    submit: 'Use this address',
  },
  addEmail: {
    title: 'Add e-mail',
    heading: 'Sign in with e-mail too',
    intro:
      'It works in any browser, and answers to your requests go there as well.',
    sent: codeWasSent,
    submit: 'Add this address',
  },
  password: {
    heading: 'Choose a new password',
    intro: 'You stay signed in here. Your other devices are signed out.',
    submit: 'Save password',
    saved: 'Password saved',
  },
  again: {
    title: "Confirm it's you",
    message: 'To keep your account safe, sign in once more before this change.',
    onPhone:
      'Your ways to sign in do not work on this device. Use the Ongi app on your phone.',
    submit: 'Continue',
  },
  myPage: {
    inviteTitle: 'Make yourself at home',
    invite: 'Sign in to request visits and save places.',
    activity: 'My activity',
    security: 'Security',
    help: 'Help and legal',
    account: 'Account',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This device stops getting your notifications, and no longer shows your bookings offline.',
    dismiss: 'Stay signed in',
  },
  linking: {
    heading: 'Your ways to sign in',
    intro: 'Each linked method opens this same profile.',
    linked: 'Linked',
    link: 'Link',
    linkNamed: 'Link {{name}}',
    done: '{{name}} is linked',
    unlink: 'Unlink',
    unlinkNamed: 'Unlink {{name}}',
    unlinkTitle: 'Unlink {{name}}?',
    unlinkMessage:
      'It will no longer open this account. Your profile and bookings stay.',
    keep: 'Keep it',
  },
  feedback: {
    heading: 'Help us make Ongi better',
    intro:
      'This goes to the Ongi team with your name and e-mail address, not to a place.',
    category: 'What is it about?',
    categories: {
      bug: 'Something is broken',
      idea: 'I have an idea',
      other: 'Something else',
    },
    text: 'Your feedback',
    submit: 'Send',
    sent: 'Thank you. Your feedback is with us',
  },
  deletion: {
    goes: 'What goes',
    stays: 'What stays',
    liveBookings_one:
      'Your open booking will be canceled, and the place will be told.',
    liveBookings_other:
      'Your {{count}} open bookings will be canceled, and the places will be told.',
    profile: {
      label: 'Your profile',
      text: 'Name, e-mail address, phone, country and saved places.',
    },
    methods: {
      label: 'Your ways to sign in',
      text: 'Every device is signed out, and any link to Apple, Kakao or Naver is withdrawn.',
    },
    reviews: {
      label_one: 'Your review',
      label_other: 'Your {{count}} reviews',
      text: 'Text, photos and stars.',
    },
    words: {
      label: 'What you wrote',
      text: 'Feedback, and the notes and preferences on your own bookings.',
    },
    bookings: {
      label: 'A nameless record of each booking',
      text: 'The place keeps the program, time, party size and outcome.',
    },
    work: {
      label: 'Your work for places',
      text: 'Places, their photos and your answers to requests stay, without your name.',
    },
    sure: 'I understand that this cannot be undone',
    tickFirst: 'Tick the box to continue',
    submit: 'Delete my account',
    done: 'Your account has been deleted',
  },
  contact: {
    write: 'E-mail us',
    call: 'Call us',
    noMailApp: 'This device has no mail app',
    retry: 'Load our contact details',
  },
};
