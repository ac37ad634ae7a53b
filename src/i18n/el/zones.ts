export const zones = {
  type: {
    mpa: 'Θαλάσσια προστατευόμενη περιοχή',
    wreck_reserve: 'Ζώνη υφάλου ή ναυαγίου',
    closed_area: 'Απαγορευμένη περιοχή',
    port: 'Λιμάνι',
    fish_farm: 'Ιχθυοτροφείο',
    firing_range: 'Πεδίο βολής',
  },
  status: {
    closed: 'Όχι ψαροντούφεκο',
    caution: 'Ελέγξτε πριν βουτήξετε',
    out_of_season: 'Η απαγόρευση δεν ισχύει σήμερα',
  },
  cautionReason: { ban: 'Ίσως ισχύει απαγόρευση', firing: 'Ίσως γίνονται βολές' },
  season: 'Περίοδος',
  allYear: 'Όλο τον χρόνο',
  legalBasis: 'Νομική βάση',
  decree: 'Κ.Δ.Π. %{number}/%{year}',
  outline: 'Όρια',
  outlineQuality: {
    firm: 'Από δημοσιευμένες συντεταγμένες, με ακρίβεια περίπου %{distance}',
    approximate: 'Κατά προσέγγιση: μείνετε τουλάχιστον %{distance} μακριά',
  },
  source: 'Πηγή',
  nearby: {
    title: 'Πλησιέστερες ζώνες',
    inside: 'Το σημείο είναι μέσα',
    none: 'Καμία ζώνη σε ακτίνα %{distance}',
    closedInSeason: 'Κλειστή %{season}',
  },
  spotInClosedZone: 'Το σημείο είναι σε απαγορευμένη ζώνη',
  spotInSeasonalZone: 'Το σημείο είναι κλειστό %{season}',
};
