/** A curator may cancel anything, but answers only for a place with no staff. */
export const mayAnswer = (user, booking) =>
  user?.role !== 'curator' || !booking.placeHasStaff;
