import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components/atoms';
import { ListCard, SectionHeader } from '../../../components/molecules';
import { LanguageSheet } from '../../../components/organisms';
import { TabScreen } from '../../../components/templates';
import { useRuntime } from '../../../context/RuntimeContext';
import { AUDIO_SOURCE_PREFERENCES } from '../../../domain/audio/playback';
import { useSetting } from '../../../hooks/app/useSetting';
import { LANGUAGE_NAMES, useUiLanguage } from '../../../i18n/useUiLanguage';
import { useAppNavigation } from '../../../navigation/types';
import { THEME_PREFERENCES } from '../../../store/settingsSlice';
import { AccountSection } from './components/AccountSection';
import { ReminderRow } from './components/ReminderRow';
import { OptionRow, SettingRow } from './components/SettingRow';
import { SubscriptionCard } from './components/SubscriptionCard';
import { useDeleteAllData } from './hooks/useAccountActions';

const INFORMATION_PAGES = [
  { page: 'about', icon: 'info' },
  { page: 'terms', icon: 'document' },
  { page: 'privacy', icon: 'shield' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { services, contentDatabase } = useRuntime();
  const language = useUiLanguage();
  const deleteAllData = useDeleteAllData();
  const [targetLevel] = useSetting('targetLevel');
  const [dailyMinutes] = useSetting('dailyMinutes');
  const [themePreference, setThemePreference] = useSetting('themePreference');
  const [audioSource, setAudioSource] = useSetting('audioSourcePreference');
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <TabScreen title={t('tabs.Settings')}>
      <SubscriptionCard />
      <AccountSection />
      <SectionHeader title={t('settings.study')} />
      <ListCard>
        <SettingRow
          icon="target"
          tone="teal"
          title={t('settings.targetLevel')}
          subtitle={`DELE ${targetLevel}`}
          onPress={() => navigation.navigate('LevelPicker')}
        />
        <SettingRow
          icon="calendar"
          tone="orange"
          title={t('plan.title')}
          subtitle={t('plan.minutesPerDay', { count: dailyMinutes })}
          onPress={() => navigation.navigate('StudyPlan')}
        />
        <ReminderRow />
      </ListCard>
      <SectionHeader title={t('settings.audio')} />
      <ListCard>
        <SettingRow
          icon="download"
          tone="green"
          title={t('downloads.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
        <OptionRow
          icon="speaker"
          tone="purple"
          title={t('settings.audioSource')}
          options={AUDIO_SOURCE_PREFERENCES.map(value => ({
            value,
            label: t(`settings.audioSources.${value}.name`),
            description: t(`settings.audioSources.${value}.description`),
          }))}
          value={audioSource}
          onChange={setAudioSource}
        />
      </ListCard>
      <SectionHeader title={t('settings.general')} />
      <ListCard>
        <SettingRow
          icon="globe"
          tone="blue"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <OptionRow
          icon="theme"
          tone="purple"
          title={t('settings.theme')}
          options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={themePreference}
          onChange={setThemePreference}
        />
        {INFORMATION_PAGES.map(({ page, icon }) => (
          <SettingRow
            key={page}
            icon={icon}
            title={t(`information.${page}.title`)}
            onPress={() => navigation.navigate('Information', { page })}
          />
        ))}
      </ListCard>
      <Button
        variant="danger"
        icon="trash"
        label={t('deletion.title')}
        isLoading={deleteAllData.isPending}
        onPress={deleteAllData.confirmDeletion}
      />
      <AppText variant="caption" color="neutral" isCentered>
        {t('settings.version', {
          appVersion: services.device.appVersion,
          contentVersion: contentDatabase.contentVersion,
        })}
      </AppText>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </TabScreen>
  );
}
