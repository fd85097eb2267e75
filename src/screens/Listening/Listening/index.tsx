import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { DialoguesTab } from './components/DialoguesTab';
import { NewsTab } from './components/NewsTab';

const TABS = ['dialogues', 'news'] as const;

export function ListeningScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('dialogues');
  return (
    <Screen title={t('activities.listening')}>
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`listening.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'dialogues' ? <DialoguesTab /> : <NewsTab />}
    </Screen>
  );
}
