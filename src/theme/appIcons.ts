export const APP_ICON_IDS = ['midnight', 'daylight', 'cobalt', 'ember', 'gold'] as const;
export type AppIconId = (typeof APP_ICON_IDS)[number];

/** The only icon that does not need Pro. */
export const DEFAULT_APP_ICON_ID: AppIconId = 'midnight';

interface AppIconDesign {
  /** Top and bottom of the background. */
  gradient: [string, string];
  logoColors: { textPrimary: string; accent: string };
}

export const APP_ICONS: Record<AppIconId, AppIconDesign> = {
  midnight: { gradient: ['#1A2029', '#0A0E13'], logoColors: { textPrimary: '#F1F5F9', accent: '#06B6D4' } },
  daylight: { gradient: ['#FFFFFF', '#DDE6F0'], logoColors: { textPrimary: '#0F172A', accent: '#0284C7' } },
  cobalt: { gradient: ['#3B6CFF', '#12268F'], logoColors: { textPrimary: '#FFFFFF', accent: '#8FE3FF' } },
  ember: { gradient: ['#FF8A3D', '#C81E4A'], logoColors: { textPrimary: '#FFFFFF', accent: '#2B0D0A' } },
  gold: { gradient: ['#F6DE8D', '#B8891B'], logoColors: { textPrimary: '#1C1504', accent: '#FFFFFF' } },
};
