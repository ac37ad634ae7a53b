export const inspection = {
  title: 'Inspection card',
  shortTitle: 'Inspection',
  language: 'Language of the card',
  licence: {
    title: 'Speargun licence',
    missing: 'No licence number added',
    validUntil: 'Valid until %{date}',
    expired: 'Expired on %{date}',
    add: 'Add licence details',
    edit: 'Edit licence details',
    number: 'Licence number',
    privacy: 'Optional. Kept on this phone.',
    expiry: 'Expiry date',
    noExpiry: 'Not set',
    clearExpiry: 'Remove expiry date',
  },
  catches: 'Catch of %{date}',
  noCatches: 'No fish logged today',
  footnote:
    'The holder’s own record, not an official document. Checked against the %{year} licence terms, compiled on %{date}.',
};
