export const more = {
  timer: 'CO₂, O₂ and custom tables for dry training',
  emergency: '112, your position and first aid',
  Rules: { title: 'Rules', body: 'Licence, hours, limits and fines' },
  Inspection: { title: 'Inspection card', body: "Your licence and today's catch" },
  OwnSpots: { title: 'My spots', body: 'Your own reefs, kept secret' },
  Backup: { title: 'Backup', body: 'Save or restore your data' },
};
