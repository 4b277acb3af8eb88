export const common = {
  'common.players': '{count, plural, one {# player} other {# players}}',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.back': 'Back',
  'common.done': 'Done',
  'common.save': 'Save',
  'common.delete': 'Delete',
  'common.discard': 'Discard',
  'common.retry': 'Retry',
} as const;
