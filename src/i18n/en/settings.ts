export const settings = {
  title: 'Settings',
  summary: 'Units, language, theme and alerts',
  sections: { units: 'Measurements', language: 'Language', appearance: 'Appearance' },
  example: 'For example: %{example}',
  system: 'Auto',
  units: { label: 'Units', metric: 'Metric', imperial: 'Imperial' },
  windUnit: { label: 'Wind speed', kmh: 'km/h', knots: 'Knots', beaufort: 'Beaufort' },
  language: 'App language',
  nameLanguage: { label: 'Fish and place names', app: 'Same as app', en: 'English', el: 'Greek' },
  theme: {
    label: 'Theme',
    light: 'Light',
    dark: 'Dark',
    sunlight: 'Sunlight',
    hint: 'Auto follows your phone. Sunlight has the strongest contrast, for the rocks at noon.',
  },
  alerts: {
    label: 'GPS alerts',
    hint: 'Warn on every screen when you are in a closed zone or outside legal hours. The map and a trip always check.',
    noLocation: 'No alerts without precise location',
  },
  permissions: { label: 'Phone permissions', hint: 'Location and notifications' },
};
