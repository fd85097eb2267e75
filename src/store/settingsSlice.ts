import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';
import type { AudioSourcePreference, PlaybackRate } from '../domain/audio/playback';
import type { FlashcardMode } from '../domain/flashcards/modes';
import type { UiLanguage } from '../domain/languages';
import type { Level } from '../domain/levels';
import type { StudyDay } from '../domain/studyDay';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
const MAX_RECENT_ENTRY_COUNT = 12;

export interface Settings {
  hasCompletedOnboarding: boolean;
  hasAcceptedAiNotice: boolean;
  hasRefusedSpeechPermission: boolean;
  /** Null follows the device. */
  uiLanguage: UiLanguage | null;
  themePreference: (typeof THEME_PREFERENCES)[number];
  targetLevel: Level;
  examDay: StudyDay | null;
  dailyMinutes: number;
  reminderHour: number | null;
  playbackRate: PlaybackRate;
  audioSourcePreference: AudioSourcePreference;
  flashcardMode: FlashcardMode;
  showsTranslations: boolean;
  recentEntryIds: string[];
}

const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  hasAcceptedAiNotice: false,
  hasRefusedSpeechPermission: false,
  uiLanguage: null,
  themePreference: 'system',
  targetLevel: 'A1',
  examDay: null,
  dailyMinutes: 20,
  reminderHour: null,
  playbackRate: 1,
  audioSourcePreference: 'automatic',
  flashcardMode: 'spanish',
  showsTranslations: true,
  recentEntryIds: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({ ...settings, ...action.payload }),
    addRecentEntry: (settings, action: PayloadAction<string>) => {
      settings.recentEntryIds = uniq([action.payload, ...settings.recentEntryIds]).slice(0, MAX_RECENT_ENTRY_COUNT);
    },
    /** Keeps the language, so that the learner can read what happens next. */
    resetSettings: settings => ({ ...DEFAULT_SETTINGS, uiLanguage: settings.uiLanguage }),
  },
});

export const { updateSettings, addRecentEntry, resetSettings } = settingsSlice.actions;
