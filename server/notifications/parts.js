const SCREEN_PATHS = {traveler: 'bookings', desk: 'inbox'};

export const linkTo = ({PUBLIC_URL}, audience, bookingId) =>
  `${PUBLIC_URL}/app/${SCREEN_PATHS[audience]}/${bookingId}`;

export const joined = (parts, separator = '\n') =>
  parts.filter(Boolean).join(separator);
