import {CODE_MINUTES} from '@ongi/rules/accounts/limits';

export default {
  heading: 'How can we help?',
  summary:
    'If it is about a booking, include its visit code. In an emergency in Korea, call 119.',
  questions: 'Common questions',
  traveler: [
    {
      question: 'Is my visit booked once I send a request?',
      answer:
        'Not yet. The place picks one of your times, and the booking then shows Confirmed in My Bookings. If nobody answers before your last time, the request is canceled.',
    },
    {
      question: 'How do I pay?',
      answer:
        'At the place, in won. Ongi takes no payments. Where a place has told us, its page says whether it takes foreign cards.',
    },
    {
      question: 'How do I change or cancel a visit?',
      answer:
        "Open it in My Bookings. With Change time, your old time holds until the place confirms a new one. Before you cancel, you see the place's policy.",
    },
    {
      question: "I'm late, or can't find the entrance",
      answer:
        'On the day, your booking has one-tap messages that the desk reads in Korean. Your visit pass has the Korean address to show a driver, and works offline.',
    },
    {
      question: 'Why is my review hidden?',
      answer:
        'We hide reviews that break the rules in the Terms. If you think that we got it wrong, e-mail us and we will look again.',
    },
  ],
  desk: [
    {
      question: 'None of the requested times is free',
      answer:
        'Decline the request and suggest other times. The guest reads them in English and can request them with one tap.',
    },
    {
      question: 'How do we close for a day?',
      answer:
        'In Availability, close a date or pause new requests. Bookings that you already have stay until you cancel them.',
    },
    {
      question: 'How do we change our page or add a colleague?',
      answer:
        'E-mail us. The Ongi team edits hours, programs and photos, and invites staff.',
    },
  ],
  everyone: [
    {
      question: "My code hasn't arrived",
      answer: `Check the address and your spam folder, then send a new code. Only the newest works, for ${CODE_MINUTES} minutes. If you joined with Apple, Kakao or Naver, there is no password to reset: sign in the same way again.`,
    },
    {
      question: 'How do I delete my account?',
      answer:
        'Choose Delete account on My Page, in the app or in a browser. If you cannot sign in, or joined with Apple, Kakao or Naver and no longer have the app, e-mail us and we will delete it for you.',
    },
  ],
};
