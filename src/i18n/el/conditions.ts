export const conditions = {
  score: 'Βαθμός %{score}',
  noScore: 'Χωρίς βαθμό',
  legalHours: 'Επιτρέπεται %{hours}',
  windClass: { onshore: 'Πελαγίσιος', cross_shore: 'Πλάγιος', offshore: 'Στεριανός' },
  hazard: {
    thunder: 'Καταιγίδα',
    waves: 'Ψηλό κύμα',
    gusts: 'Ισχυρές ριπές',
    drift: 'Κίνδυνος παράσυρσης',
    current: 'Ισχυρό ρεύμα',
    uv: 'Πολύ υψηλή UV',
  },
  verdict: {
    good: 'Καλές συνθήκες',
    fair: 'Μέτριες συνθήκες',
    poor: 'Κακές συνθήκες',
    hazardous: 'Επικίνδυνες συνθήκες',
    outside_legal_hours: 'Εκτός νόμιμων ωρών',
    incomplete_data: 'Άγνωστοι κίνδυνοι',
    no_data: 'Χωρίς πρόγνωση',
  },
  attribution: 'Δεδομένα καιρού από το Open-Meteo.com',
};
