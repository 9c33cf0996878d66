export const PRESETS = {
  sleep: {
    title: 'Sleep',
    icon: 'weather-night',
    rule: {
      profile: 'focus',
      days: [0, 1, 2, 3, 4, 5, 6],
      startMinute: 22 * 60,
      endMinute: 7 * 60,
    },
  },
  work: {
    title: 'Work hours',
    icon: 'briefcase-outline',
    rule: {
      profile: 'meeting',
      days: [1, 2, 3, 4, 5],
      startMinute: 9 * 60,
      endMinute: 17 * 60,
    },
  },
};
