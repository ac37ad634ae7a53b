export const about = {
  title: 'About',
  summary: 'Privacy and data sources',
  version: 'Version %{version}',
  independent: {
    title: 'Independent, not official',
    body: 'No authority publishes or checks this app. Confirm the rules with the fisheries department, and never navigate by its map.',
  },
  privacy: {
    title: 'What leaves your phone',
    forecast: {
      title: 'Forecast requests',
      body: "Open-Meteo receives each spot's coordinates and sees your IP address. Your own spots are first rounded to about 2 km. Your GPS position is never sent.",
    },
    shared: { title: 'What you choose to share', body: 'An export, a backup, a dive plan or your position.' },
    nothingElse: {
      title: 'No account, ads or tracking',
      body: 'Catches, spots and training stay on this phone.',
    },
  },
  sources: 'Data sources',
  licenceLink: 'Licence of %{source}: %{licence}',
  madeWithAi: {
    title: 'Made with an AI model',
    body: 'The species plates are model-drawn, the Greek is model-translated and the spots are model-chosen. No biologist, translator, lawyer or doctor has checked the content.',
  },
};
