export const today = {
  status: {
    updated: 'Ενημερώθηκε %{time}',
    offline: 'Εκτός σύνδεσης – δεδομένα από %{date}',
    updating: 'Ενημέρωση %{done} από %{total}',
    empty: 'Δεν υπάρχει ακόμη πρόγνωση',
    offlineEmpty: 'Εκτός σύνδεσης – χωρίς πρόγνωση',
  },
  now: 'Τώρα',
  openSearch: 'Αναζήτηση και φίλτρα σημείων',
  closeSearch: 'Κλείσιμο αναζήτησης',
  searchPlaceholder: 'Όνομα σημείου',
  window: {
    today: 'Καλύτερες ώρες σήμερα',
    tomorrow: 'Καλύτερες ώρες αύριο',
    onWeekday: 'Καλύτερες ώρες · %{weekday}',
    noneTitle: 'Δεν υπάρχουν καλές ώρες',
    noneBody: 'Κανένα σημείο δεν έχει δύο νόμιμες ώρες με ανεκτή θάλασσα χωρίς κινδύνους. Δείτε άλλη ημέρα.',
  },
  spotCount: { one: '1 σημείο', other: '%{count} σημεία' },
  byBestHour: 'καλύτερη νόμιμη ώρα',
  distance: '%{distance}',
  refresh: 'Ενημέρωση πρόγνωσης',
};
