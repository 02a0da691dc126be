export const widget = {
  heading: 'Tonight’s pick',
  empty: 'Open Foyer to get a pick',
} as const;
