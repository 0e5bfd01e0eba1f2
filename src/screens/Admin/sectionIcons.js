/** Admin's sections, in order. */
export const sectionIcons = {
  overview: 'chart-box-outline',
  places: 'storefront-outline',
  programs: 'spa-outline',
  staff: 'account-group-outline',
  bookings: 'calendar-check-outline',
  reviews: 'star-outline',
  feedback: 'message-text-outline',
};
