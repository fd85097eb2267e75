import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconTile, Logo } from '../../../components/atoms';
import { BadgeButton, ListCard, ListRow, Notice, QueryView, SectionHeader } from '../../../components/molecules';
import { TabScreen } from '../../../components/templates';
import { useSetting } from '../../../hooks/app/useSetting';
import { useAppNavigation } from '../../../navigation/types';
import { ACTIVITY_STYLES } from '../../../theme/activities';
import { AiUsageBadge } from './components/AiUsageBadge';
import { PlanHero } from './components/PlanHero';
import { PlanSteps } from './components/PlanSteps';
import { SkillGrid } from './components/SkillGrid';
import { useHomeQuery } from './hooks/useHomeQuery';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [targetLevel] = useSetting('targetLevel');
  const homeQuery = useHomeQuery();
  const streakDayCount = homeQuery.data?.streakDayCount ?? 0;
  const openProgress = (): void => navigation.navigate('Progress');

  const actions = (
    <>
      <BadgeButton
        tone="orange"
        icon="flame"
        label={t('home.streakShort', { count: streakDayCount })}
        accessibleLabel={t('home.streak', { count: streakDayCount })}
        onPress={openProgress}
      />
      <AiUsageBadge />
    </>
  );

  return (
    <TabScreen title="Apto" leading={<Logo size={32} />} actions={actions}>
      <QueryView query={homeQuery} skeleton="detail">
        {data => (
          <>
            <PlanHero data={data} />
            {targetLevel !== data.progress.level && (
              <Notice
                tone="purple"
                icon="lock"
                message={t('home.targetLocked', { level: targetLevel })}
                action={{
                  label: t('access.unlockLevel', { level: targetLevel }),
                  onPress: () => navigation.navigate('Paywall'),
                }}
              />
            )}
            <SkillGrid progress={data.progress} />
            <SectionHeader
              title={t('home.todaysPlan')}
              action={<Button variant="link" isCompact label={t('progress.title')} onPress={openProgress} />}
            />
            {data.steps.length > 0 && <PlanSteps plan={data} />}
            <ListCard>
              <ListRow
                leading={<IconTile {...ACTIVITY_STYLES.review} />}
                title={t('tabs.WordBook')}
                detail={<AppText color="neutral">{t('wordBook.dueToday', { count: data.dueCardCount })}</AppText>}
                onPress={() => navigation.navigate('Tabs', { screen: 'WordBook' })}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
