export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  next: 'Next',
  done: 'Done',
  retry: 'Try again',
  all: 'All',
  loading: 'Loading',
  today: 'Today',
  clearSearch: 'Clear search',
  openSettings: 'Open settings',
  picker: { date: 'Date', time: 'Cyprus time' },
  sos: 'SOS',
  sosHint: 'Opens the emergency page. It does not call anyone.',
  saveFailed: "Couldn't save that. Check your phone's free space and try again.",
  readFailed: "Some saved data couldn't be read. It's still on your phone, untouched.",
  linkFailed: "Couldn't open that. Try again from your phone's browser or settings.",
};

export const tabs = { Today: 'Today', Map: 'Map', Fish: 'Fish', Log: 'Log', More: 'More' };

export const compass = {
  short: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  long: {
    n: 'north',
    ne: 'north-east',
    e: 'east',
    se: 'south-east',
    s: 'south',
    sw: 'south-west',
    w: 'west',
    nw: 'north-west',
  },
};

export const channels = {
  hold: 'Timer: hold',
  warning: 'Timer: 10 seconds left',
  recovery: 'Timer: recovery',
  done: 'Timer: finished',
  trip: 'Trip reminders',
  zone: 'Closed zone alerts',
};
