export const rules = {
  title: 'Κανόνες',
  keyFigures: {
    limitLabel: 'Ημερήσιο όριο ανά άτομο',
    limit: '%{weightKg} kg',
    extraFish: { one: '+ %{count} ψάρι', other: '+ %{count} ψάρια' },
    hours: 'Από την ανατολή ως τη δύση',
    buoy: 'Έως %{distanceM} m από τη σημαδούρα',
    licence: 'Ατομική άδεια, €%{feeEur} τον χρόνο',
  },
  disclaimer: {
    title: 'Ανεπίσημη περίληψη',
    body: 'Με βάση τους όρους άδειας του %{year}. Συντάχθηκε στις %{date}. Επιβεβαιώστε τι ισχύει με το Τμήμα Αλιείας.',
  },
  contactTitle: 'Ρωτήστε το Τμήμα Αλιείας',
  applyForLicence: 'Ηλεκτρονική αίτηση',
  openMap: 'Άνοιγμα χάρτη',
  carapaceLength: 'Μήκος κεφαλοθώρακα',
  precautionarySize: 'Προληπτικά',
  otherSizes: 'Εκτός οδηγού',
};
