export const rules = {
  title: 'Rules',
  keyFigures: {
    limitLabel: 'Daily limit per person',
    limit: '%{weightKg} kg',
    extraFish: { one: '+ %{count} fish', other: '+ %{count} fish' },
    hours: 'Sunrise to sunset',
    buoy: 'Within %{distanceM} m of your buoy',
    licence: 'Personal licence, €%{feeEur} a year',
  },
  disclaimer: {
    title: 'An unofficial summary',
    body: 'Based on the %{year} licence terms, compiled %{date}. Confirm the current rules with the fisheries department.',
  },
  contactTitle: 'Ask the fisheries department',
  applyForLicence: 'Apply online',
  openMap: 'Open the map',
  carapaceLength: 'Carapace length',
  precautionarySize: 'As a precaution',
  otherSizes: 'Not in the guide',
};
