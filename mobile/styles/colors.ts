/** What a status means. Each tone has one colour everywhere: dark text on a pale tint. */
export const TONES = ['neutral', 'accent', 'info', 'success', 'warning', 'danger'] as const;
export type Tone = (typeof TONES)[number];

export const lightColors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  /** Grey panels: filters, card footers, segmented controls. */
  panel: '#F3F5F6',
  text: '#11181C',
  textSecondary: '#5B6369',
  border: '#E1E3E5',
  input: '#F9F9F9',
  inputBorder: '#868E94',
  accent: '#0A7EA4',
  accentText: '#065D7A',
  accentTint: '#EDF6F9',
  onAccent: '#FFFFFF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  pressed: '#E6EAEC',
  /** Behind a value that changed a moment ago. */
  changed: '#FFF6D6',
  inverse: '#22292D',
  onInverse: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  /** Scanners need dark on light, whatever the theme. */
  paper: '#FFFFFF',
  ink: '#11181C',
  tones: {
    neutral: { tint: '#ECEEF0', text: '#424A50' },
    accent: { tint: '#D9EDF4', text: '#065D7A' },
    info: { tint: '#DBECFD', text: '#0D4F96' },
    success: { tint: '#DFF2E0', text: '#1B5E20' },
    warning: { tint: '#FFF1CC', text: '#6E4A00' },
    danger: { tint: '#FDE3E1', text: '#A81F1A' },
  } satisfies Record<Tone, { tint: string; text: string }>,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#151718',
  card: '#1C1C1E',
  panel: '#242628',
  text: '#ECEDEE',
  textSecondary: '#9BA1A6',
  border: '#3A3A3C',
  input: '#2C2C2E',
  inputBorder: '#7A7F84',
  accent: '#5CC3E6',
  accentText: '#88C8D8',
  accentTint: '#17282E',
  onAccent: '#062530',
  danger: '#FF8A80',
  onDanger: '#3B0906',
  pressed: '#303335',
  changed: '#332C14',
  inverse: '#ECEDEE',
  onInverse: '#11181C',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  paper: lightColors.paper,
  ink: lightColors.ink,
  tones: {
    neutral: { tint: '#2E3133', text: '#C9CDD0' },
    accent: { tint: '#15343F', text: '#9AD6E8' },
    info: { tint: '#172F4A', text: '#A5CDFA' },
    success: { tint: '#19331D', text: '#9BDBA0' },
    warning: { tint: '#3A2F10', text: '#FFD875' },
    danger: { tint: '#43201E', text: '#FFB0A9' },
  },
};
