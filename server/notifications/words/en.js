const canceler = ({byCurator}, otherwise) => (byCurator ? 'Ongi' : otherwise);

export const english = {
  labels: {
    time: 'When',
    earlierTime: 'Was',
    currentTime: 'Confirmed now',
    requestedTimes: 'Requested times (Korea time)',
    suggestedTimes: 'Other times they can offer (Korea time)',
    place: 'Place',
    program: 'Program',
    guest: 'Guest',
    party: 'Party',
    code: 'Visit code',
    price: 'Price per person, paid at the place',
    address: 'Address',
    forDriver: 'Show the driver',
    station: 'Nearest station',
    phone: 'Phone',
    policy: 'Refund and cancellation policy',
    reason: 'Reason',
    message: 'Message',
  },
  guests: count => (count === 1 ? '1 guest' : `${count} guests`),
  orOthers: (time, count) => `${time} (+${count} more)`,
  originalHolds: time => `The booking for ${time} still holds.`,
  changeEndedToo: 'The change of time that was waiting is canceled with it.',

  desk: {
    open: 'Open in the Inbox',
    footnote: ({place}) =>
      `You get this e-mail because you answer requests for ${place} on Ongi. A guest's note and preferences show only in the Inbox.`,
    requested: {
      title: 'New booking request',
      lead: () =>
        'A guest is waiting for your answer. Confirm one of the times, or decline.',
    },
    changeRequested: {
      title: 'A guest asks to change their time',
      lead: () => 'Confirm one of the new times to move the visit, or decline.',
    },
    unanswered: {
      title: 'A request is still waiting',
      lead: () =>
        'The guest has had no answer yet. The request is canceled when its last time starts.',
    },
    requestCanceled: {
      title: 'Request canceled',
      lead: about =>
        `${canceler(about, 'The guest')} canceled this request. It needs no answer now.`,
    },
    changeCanceled: {
      title: 'Change of time canceled',
      lead: about =>
        `${canceler(about, 'The guest')} canceled this change of time. It needs no answer now.`,
    },
    visitCanceled: {
      title: 'Booking canceled',
      lead: about =>
        `${canceler(about, 'The guest')} canceled this confirmed visit. You can give the time to somebody else.`,
    },
    visitMessage: {
      title: 'Message from a guest',
      lead: () => 'A guest has sent word about their visit.',
    },
    uncompleted: {
      title: 'Did this visit take place?',
      lead: () =>
        'Mark it completed so that the guest can write a review, or cancel it as a no-show.',
    },
  },

  traveler: {
    open: 'View booking',
    footnote: () =>
      'You get this e-mail because you requested a visit through Ongi. A reply does not reach the place.',
    suggestion: times => `They can offer ${times} (Korea time).`,
    confirmed: {
      title: 'Booking confirmed',
      lead: ({place}) =>
        `${place} is expecting you. Show your visit code at the desk. The attached file adds the visit to your calendar.`,
    },
    timeChanged: {
      title: 'Time changed',
      lead: ({place}) =>
        `${place} confirmed your new time, and you have a new visit code. The attached file updates your calendar.`,
    },
    visitTomorrow: {
      title: 'Your visit is tomorrow',
      lead: ({place}) =>
        `${place} is expecting you. Open the booking in the app once before you set off, and your visit pass will show without a connection.`,
    },
    declined: {
      title: 'Request declined',
      lead: ({place}) =>
        `${place} could not take your request. Open it to ask for another time.`,
    },
    changeDeclined: {
      title: 'Change of time declined',
      lead: ({place}) => `${place} could not move your visit.`,
    },
    lapsed: {
      title: 'Your request was not answered',
      lead: ({place}) =>
        `We're sorry: ${place} did not answer before your last time, so the request is canceled.`,
    },
    requestCanceled: {
      title: 'Request canceled',
      lead: ({place}) =>
        `We're sorry: we had to cancel your request to ${place}.`,
    },
    changeCanceled: {
      title: 'Change of time canceled',
      lead: ({place}) =>
        `We're sorry: we had to cancel your change of time at ${place}.`,
    },
    changeOvertaken: {
      title: 'Change of time canceled',
      lead: ({place}) =>
        `${place} marked your visit completed, so it can no longer be moved. To go again, send a new request.`,
    },
    visitCanceled: {
      title: 'Booking canceled',
      lead: about =>
        about.byCurator
          ? `We're sorry: we had to cancel your visit to ${about.place}.`
          : `${about.place} canceled your visit. Open the booking to ask for another time.`,
    },
    youCanceled: {
      title: 'You canceled your booking',
      lead: ({place}) =>
        `We have told ${place}. The attached file takes the visit out of your calendar.`,
    },
  },
};
