export const emergency = {
  title: 'Emergency',
  call: 'Call %{name}',
  callContact: 'Call %{name}, %{phone}',
  services: 'Ambulance, police, sea rescue',
  dialerFailed: {
    title: 'Dial this number',
    body: "The dialer didn't open. Dial it yourself, on any phone.",
  },
  position: {
    title: 'Read this to the rescuers',
    missingTitle: 'Your position',
    landmark: '%{distance} %{direction} of %{place}',
    unknownAccuracy: 'Accuracy unknown',
    share: 'Share position',
    shareHeading: 'My position at %{time} Cyprus time, %{date}:',
    shareFailed: "Couldn't share it. Read the position aloud instead.",
    describeInstead: 'Meanwhile, tell the rescuers where you went in and what you can see.',
    searching: {
      title: 'Finding your position',
      body: 'Hold the phone under open sky. GPS needs no signal.',
    },
    access: {
      undetermined: 'Allow location to see your position',
      denied: 'Location is not allowed for this app',
      services_off: "Your phone's location is off",
    },
    allow: 'Allow location',
    caveats: {
      outside_cyprus: {
        title: 'This position is outside Cyprus',
        body: 'If you are in Cyprus, the GPS is wrong. Describe landmarks instead.',
      },
      stale_fix: {
        title: 'Old position',
        body: 'You may have moved since. Tell the rescuers how old it is.',
      },
      approximate_access: { title: 'Approximate position', body: 'Turn on precise location for this app.' },
      poor_accuracy: {
        title: 'Position uncertain',
        body: 'Hold the phone under open sky, and describe landmarks too.',
      },
    },
  },
  firstAid: 'First aid',
  topics: {
    blackout: 'Blackout and CPR',
    barotrauma: 'Barotrauma',
    stings: 'Stings',
    hypothermia: 'Hypothermia',
    pufferfish: 'Pufferfish',
  },
  firstAidCaveat: 'Not reviewed by a doctor. What the 112 operator tells you comes first.',
  chamber: 'Hyperbaric chamber',
  chamberNote: 'Call 112 first. This is the hospital switchboard; the chamber was last confirmed in 2022.',
  hospitals: 'Hospitals',
  diveMedicine: 'Diving doctors, after 112',
  otherNumbers: 'Other numbers',
  noSignal: {
    title: 'No signal?',
    tryAnyway: { title: 'Try 112 anyway', body: 'It can use any mobile network in range.' },
    radio: { title: 'Use VHF channel 16', body: 'Say "Mayday" three times, then your position.' },
    sendSomeone: {
      title: 'Send someone for help',
      body: 'To higher ground, a road or a boat. Stay with the casualty.',
    },
  },
};
