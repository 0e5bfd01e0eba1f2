import {MIN_AGE} from '@ongi/rules/accounts/limits';

export default {
  heading: 'Terms of use',
  summary:
    'Ongi passes your request to a place and brings you its answer. The visit, and paying for it, are between you and the place.',
  sections: [
    {
      title: 'What Ongi is',
      paragraphs: [
        'Ongi is an intermediary. It does not sell or provide the programs that it lists. Each place is an independent business, named with its address on its page, and is responsible for its own services and for the details that it gives us.',
        'Programs are for wellness and beauty. They are not medical treatment, and nothing in Ongi is medical advice. Ask a doctor first if you are pregnant, injured or unwell.',
      ],
    },
    {
      title: 'Your account',
      paragraphs: [
        `You must be ${MIN_AGE} or older. Use a name that the desk can greet you by, and keep your password to yourself. You can delete your account at any time on My Page.`,
        "Staff accounts are given by invitation. Staff may use a guest's details only to arrange and provide that guest's visit.",
      ],
    },
    {
      title: 'Requests and bookings',
      paragraphs: [
        'A request becomes a booking only when the place confirms one of your times. A place may decline, and a request that has no answer by its last time is canceled. All times are Korea time.',
        'Send only requests that you mean to keep, and cancel as soon as your plans change.',
      ],
    },
    {
      title: 'Prices and cancelling',
      paragraphs: [
        'Ongi is free to use and takes no payments. Prices are for information, per person and in won, and you pay at the place.',
        'Each place sets its own refund and cancellation policy. Ongi shows it before you request and before you cancel, but does not collect fees or give refunds.',
      ],
    },
    {
      title: 'Reviews',
      paragraphs: [
        "Only the guest of a completed visit can review it, once. A review is public with your first name and country, and stays until you delete it or your account. A place's rating is the plain average of its visible reviews, from 1 to 5 stars.",
        'Your words and photos remain yours, and you allow us to show them in Ongi for as long as the review stays.',
        'We do not tolerate abuse. We hide reviews that are abusive, reveal private details, carry unsuitable photos, are spam or are not about the visit. A low rating is never a reason. You can report a review or block its author from the review itself.',
        'If your review is hidden, My Reviews says so. To appeal, write to us at the address below.',
      ],
    },
    {
      title: 'Our responsibility',
      paragraphs: [
        'We work to keep Ongi accurate and available, but hours, prices and programs can change, and notifications can be late. My Bookings has the current state of each request. Nothing here limits the rights that consumer law gives you.',
        'The law of the Republic of Korea governs these terms. This page always shows the current version.',
      ],
    },
    {
      title: 'Who runs Ongi',
      paragraphs: [
        'Questions, complaints about a place, and appeals are welcome here.',
      ],
    },
  ],
};
