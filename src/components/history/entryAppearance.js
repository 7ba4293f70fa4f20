/** The icon and theme tone of each kind of entry, shared by the calendar, the list and Day Detail. */
export const ENTRY_APPEARANCE = {
  labResult: { icon: 'flask', tone: 'mineral' },
  doseChange: { icon: 'swap-vertical', tone: 'breakfast' },
  mealMark: { icon: 'restaurant', tone: 'coffee' },
};

export const DOSE_STATUS_ICONS = {
  marked: 'checkmark-circle',
  notMarked: 'ellipse-outline',
  pending: 'ellipse-outline',
  upcoming: 'time-outline',
};
