export const conditions = {
  score: 'Score %{score}',
  noScore: 'No score',
  legalHours: 'Legal %{hours}',
  windClass: { onshore: 'Onshore', cross_shore: 'Cross-shore', offshore: 'Offshore' },
  hazard: {
    thunder: 'Thunder',
    waves: 'High waves',
    gusts: 'Strong gusts',
    drift: 'Drift risk',
    current: 'Strong current',
    uv: 'Very high UV',
  },
  verdict: {
    good: 'Good',
    fair: 'Fair',
    poor: 'Poor',
    hazardous: 'Hazardous',
    outside_legal_hours: 'Outside legal hours',
    incomplete_data: 'Hazards unknown',
    no_data: 'No forecast',
  },
  attribution: 'Weather data by Open-Meteo.com',
};
