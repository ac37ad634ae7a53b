export const rules = {
  title: 'Κανόνες',
  keyFigures: {
    limitLabel: 'Ατομικό όριο ημέρας',
    limit: '%{weightKg} kg',
    extraFish: { one: '+ %{count} ψάρι', other: '+ %{count} ψάρια' },
    hours: 'Από ανατολή ως δύση',
    buoy: 'Έως %{distanceM} m από τη σημαδούρα',
    licence: 'Ετήσια άδεια, €%{feeEur}',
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
