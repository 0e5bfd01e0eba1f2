import {MIN_AGE} from '@ongi/rules/accounts/limits';

export default {
  heading: 'Privacy policy',
  summary:
    'Ongi keeps what a booking needs. It has no advertising or analytics, sells no data, and never receives your location.',
  sections: [
    {
      title: 'What we keep, and why',
      paragraphs: [
        'To run your account: your display name, your e-mail address and a one-way hash of your password. With Apple, Kakao or Naver, we keep their id for you, the name and verified address that you let them share, and what is needed to undo the link. Country, language and phone number are optional.',
        'To arrange visits: your requests with their times, party size, preferences, note and history, and a notification token for each device that you allow.',
        'When you choose to add them: reviews with their photos, saved places, reports, blocked authors and feedback. We remove location and camera details from photos.',
        'To stop password guessing: counts of attempts for up to a day, under a scrambled form of the e-mail and IP address.',
      ],
    },
    {
      title: 'What a place sees',
      paragraphs: [
        'When you send a request, that place sees your display name, country, phone number, times, party size, preferences and note, to answer you and prepare your visit. It can read them in Ongi until you delete your account, and never sees your e-mail address. If you would rather not share these, you can still browse.',
        'The Ongi team can see bookings, reviews and feedback to run the service and help you.',
      ],
    },
    {
      title: 'Health details',
      paragraphs: [
        'A note or preference can reveal something about your health, so we ask for your consent separately each time. You can request a visit without either. They never appear in an e-mail, notification or log.',
        'Reviews are public, with your first name and country. Leave out anything that you want to keep private.',
      ],
    },
    {
      title: 'On your phone',
      paragraphs: [
        'Every permission is optional, and Ongi works without it. Location shows distances, which are worked out on your phone. Photos lets you pick pictures for a review. Notifications tell you of answers and remind you of visits.',
        'Your bookings are stored on the device so that you can read them offline, and are wiped when you sign out. In a browser, one cookie keeps you signed in.',
      ],
    },
    {
      title: 'Who helps us',
      paragraphs: [
        "E-mails pass through our mail provider. Notifications pass through Apple or Google, whose servers may be in the United States or elsewhere outside Korea: they get your device's token and the notification's text as it is sent. Turn notifications off to avoid this. Apple, Kakao or Naver know that you use Ongi if you sign in with them.",
      ],
    },
    {
      title: 'How long, and your rights',
      paragraphs: [
        'We keep your details until you delete your account, on My Page in the app or in a browser. That removes your profile, sign-in methods, devices, reviews, photos, notes and feedback at once. Each booking stays as a record with nothing that names you.',
        'You can see and correct your profile on My Page. Write to us for a copy of your data, to withdraw consent or to have processing stopped. If your data ever leaks, we will tell you within 72 hours of finding out.',
        `Ongi is not for children under ${MIN_AGE}.`,
      ],
    },
    {
      title: 'Privacy contact',
      paragraphs: [
        "Write to us first. You may also complain to Korea's Personal Information Protection Commission.",
      ],
    },
  ],
};
