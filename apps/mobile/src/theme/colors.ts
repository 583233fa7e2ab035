export type ToneName =
  | 'primary'
  | 'neutral'
  | 'warning'
  | 'danger'
  | 'physical'
  | 'nutrition'
  | 'activity'
  | 'mood'
  | 'incident';

/** A text or icon color and the tinted background on which it is readable. */
interface Tone {
  foreground: string;
  background: string;
}

export interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  controlBorder: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  warning: string;
  danger: string;
  heroStart: string;
  heroEnd: string;
  onHero: string;
  onHeroSecondary: string;
  scrim: string;
  shadow: string;
  tones: Record<ToneName, Tone>;
}

export const lightColors: Colors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#E2E8F0',
  border: '#E2E8F0',
  controlBorder: '#8291A7',
  text: '#0F172A',
  textSecondary: '#475569',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  warning: '#92400E',
  danger: '#B91C1C',
  heroStart: '#0D4F52',
  heroEnd: '#0F766E',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CCFBF1',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.05)',
  tones: {
    primary: { foreground: '#0F766E', background: '#CCFBF1' },
    neutral: { foreground: '#475569', background: '#F1F5F9' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    danger: { foreground: '#B91C1C', background: '#FEE2E2' },
    physical: { foreground: '#0F766E', background: '#CCFBF1' },
    nutrition: { foreground: '#C2410C', background: '#FFEDD5' },
    activity: { foreground: '#1D4ED8', background: '#DBEAFE' },
    mood: { foreground: '#6D28D9', background: '#EDE9FE' },
    incident: { foreground: '#BE185D', background: '#FCE7F3' },
  },
};

export const darkColors: Colors = {
  background: '#0B1220',
  surface: '#162032',
  surfaceMuted: '#2B3950',
  border: '#2B3950',
  controlBorder: '#6B7C94',
  text: '#F1F5F9',
  textSecondary: '#B4C0D0',
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  warning: '#FCD34D',
  danger: '#FCA5A5',
  heroStart: '#0D4F52',
  heroEnd: '#0F766E',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CCFBF1',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  tones: {
    primary: { foreground: '#5EEAD4', background: '#12403E' },
    neutral: { foreground: '#CBD5E1', background: '#243147' },
    warning: { foreground: '#FCD34D', background: '#452F0C' },
    danger: { foreground: '#FCA5A5', background: '#4C1B1F' },
    physical: { foreground: '#5EEAD4', background: '#12403E' },
    nutrition: { foreground: '#FDBA74', background: '#4A2610' },
    activity: { foreground: '#93C5FD', background: '#1B315F' },
    mood: { foreground: '#C4B5FD', background: '#35245F' },
    incident: { foreground: '#F9A8D4', background: '#501A38' },
  },
};
