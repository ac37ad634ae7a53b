export const safety = {
  title: 'Safety notice',
  appName: 'Bounatsa',
  tagline: 'Sea, rules and catch log for spearfishers and freedivers in Cyprus.',
  heading: 'Before you dive',
  buddy: {
    title: 'Never dive alone',
    body: 'One up, one down. Watch your buddy for 30 seconds after every dive.',
  },
  buoy: {
    title: 'Always use a surface buoy',
    body: "Boats can't see you without it. Fly the flag and stay close to it.",
  },
  unofficial: {
    title: 'This app is not official',
    body: 'Forecasts are estimates and rules change. Judge the sea yourself, and confirm the rules with the fisheries department.',
  },
  acknowledge: 'Understood',
};

export const crash = {
  title: 'Something went wrong',
  body: "What you've saved is still on your phone, and SOS still works.",
};
