/** Each tab's icon, at rest and when current. */
export const tabIcons = {
  Discover: ['compass-outline', 'compass'],
  MyBookings: ['calendar-check-outline', 'calendar-check'],
  Inbox: ['inbox-outline', 'inbox'],
  Today: ['clock-outline', 'clock'],
  Availability: ['calendar-remove-outline', 'calendar-remove'],
  Admin: ['view-dashboard-outline', 'view-dashboard'],
  MyPage: ['account-outline', 'account'],
};

const tabsByRole = {
  traveler: ['Discover', 'MyBookings', 'MyPage'],
  staff: ['Inbox', 'Today', 'Availability', 'MyPage'],
  curator: ['Admin', 'Inbox', 'Discover', 'MyPage'],
};

export const isTab = name => name in tabIcons;

/** A person lands on the first of their tabs. */
export const tabsOf = user => tabsByRole[user?.role ?? 'traveler'];
