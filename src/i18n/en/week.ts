export const week = {
  title: 'Week at a glance',
  legend: 'Best legal score of each day. A red mark means a hazard.',
};
