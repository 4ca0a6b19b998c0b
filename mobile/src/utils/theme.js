// Every colour, size and shadow of the app. LOOK.md says how they are used.

const tones = {
  info: { solid: '#0A6FC0', tint: '#E3F2FD' },
  admin: { solid: '#BA4E00', tint: '#FFF3E0' },
  success: { solid: '#2E7D32', tint: '#E8F5E8' },
  warning: { solid: '#A26100', tint: '#FFF8E1' },
  danger: { solid: '#C62828', tint: '#FFEBEE' },
  neutral: { solid: '#597481', tint: '#F5F5F5' },
};

const statusesByTone = {
  info: ['offered', 'in_progress', 'approved'],
  success: ['accepted', 'completed', 'verified', 'paid'],
  warning: ['open', 'pending', 'submitted', 'queued'],
  danger: ['rejected', 'expired', 'failed', 'revoked'],
};

export const toneOfStatus = (status) =>
  Object.keys(statusesByTone).find((tone) => statusesByTone[tone].includes(status)) ?? 'neutral';

export const toneOfRole = (role) => (role === 'admin' ? 'admin' : 'info');

const theme = {
  tones,
  colors: {
    text: '#212121',
    secondary: '#424242',
    muted: '#666666',
    onSolid: '#FFFFFF',
    page: '#F5F5F5',
    surface: '#FFFFFF',
    divider: '#E0E0E0',
    scrim: 'rgba(0, 0, 0, 0.5)',
  },
  space: { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 },
  radius: { row: 8, card: 12, dialog: 16, round: 999 },
  type: {
    // Large already, so a large text setting grows these less.
    hero: { fontSize: 32, fontWeight: '700', growsTo: 1.5 },
    display: { fontSize: 24, fontWeight: '700', growsTo: 1.7 },
    title: { fontSize: 22, fontWeight: '600', growsTo: 1.7 },
    heading: { fontSize: 18, fontWeight: '600' },
    strong: { fontSize: 16, fontWeight: '600' },
    body: { fontSize: 16 },
    label: { fontSize: 14, fontWeight: '600' },
    small: { fontSize: 14 },
    caption: { fontSize: 12, fontWeight: '600' },
  },
  size: { target: 44, button: 48, input: 52, mainAction: 56 },
  width: { dialog: 520, form: 720, page: 1120, wideFrom: 900 },
  shadow: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
};

export default theme;
