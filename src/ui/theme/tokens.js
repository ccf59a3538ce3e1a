export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 10, card: 12, sheet: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const PRESSED_STYLE = { opacity: 0.6 };
export const DISABLED_STYLE = { opacity: 0.45 };
export const FLOATING_SHADOW = '0px 2px 8px rgba(16, 24, 40, 0.18)';

export const TYPOGRAPHY = {
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  screenTitle: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  sheetTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const LIGHT_COLORS = {
  background: '#F6F7F9',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  mapControl: '#FFFFFF',
  mapControlBorder: '#FFFFFF',
  border: '#E4E6EB',
  fieldBorder: '#C5CAD3',
  text: '#111318',
  textMuted: '#5F6673',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  link: '#2563EB',
  success: '#15803D',
  warning: '#B45309',
  danger: '#DC2626',
  neutralContainer: '#EEF0F3',
  onNeutralContainer: '#111318',
  primaryContainer: '#E8EFFE',
  onPrimaryContainer: '#1D4ED8',
  successContainer: '#E3F5E9',
  onSuccessContainer: '#166534',
  warningContainer: '#FEF3DC',
  onWarningContainer: '#A34A08',
  dangerContainer: '#FDECEC',
  onDangerContainer: '#B91C1C',
  snackbar: '#1F232B',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#93C5FD',
  backdrop: 'rgba(0, 0, 0, 0.35)',
  handle: '#D0D3DA',
};

export const DARK_COLORS = {
  background: '#101014',
  surface: '#0D0F14',
  card: '#1A1C22',
  mapControl: '#2A2D36',
  mapControlBorder: '#3D424E',
  border: '#23262F',
  fieldBorder: '#3D424E',
  text: '#FFFFFF',
  textMuted: '#A8A8B3',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  link: '#60A5FA',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  neutralContainer: '#272A33',
  onNeutralContainer: '#FFFFFF',
  primaryContainer: '#0E1B2E',
  onPrimaryContainer: '#60A5FA',
  successContainer: '#10281A',
  onSuccessContainer: '#4ADE80',
  warningContainer: '#30250D',
  onWarningContainer: '#FBBF24',
  dangerContainer: '#331618',
  onDangerContainer: '#F87171',
  snackbar: '#343845',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#93C5FD',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  handle: '#3D424E',
};

/** The colour names of each tone of a tag, banner or icon tile. */
export const TONES = {
  neutral: { background: 'neutralContainer', foreground: 'onNeutralContainer' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  danger: { background: 'dangerContainer', foreground: 'onDangerContainer' },
};
