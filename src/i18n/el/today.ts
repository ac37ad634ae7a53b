export const today = {
  status: {
    updated: 'Ενημερώθηκε %{time}',
    offline: 'Χωρίς σήμα – από %{date}',
    updating: 'Ενημέρωση %{done} από %{total}',
    empty: 'Δεν υπάρχει ακόμη πρόγνωση',
    offlineEmpty: 'Χωρίς σήμα και πρόγνωση',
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
  byBestHour: 'καλύτερη ώρα',
  distance: '%{distance}',
  refresh: 'Ενημέρωση πρόγνωσης',
};
