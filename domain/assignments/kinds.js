export const SERVICE_TYPES = [
  'interpreting',
  'translation',
  'co-navigation',
  'note-taking',
  'other',
];

export const MODE_LABELS = { 'on-site': 'On site', video: 'Video', phone: 'Phone' };

/** Whether the provider has to travel to it. */
export const isOnSite = ({ mode }) => mode === 'on-site';

export const referenceOf = (jobNumber) => `J-${jobNumber}`;
