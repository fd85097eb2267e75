import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isChinese, UI_LANGUAGES } from '../../domain/languages';
import { useSetting } from '../../hooks/app/useSetting';
import { LANGUAGE_NAMES, useUiLanguage } from '../../i18n/useUiLanguage';
import { OptionSheet } from '../molecules';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [, setLanguage] = useSetting('uiLanguage');
  const options = UI_LANGUAGES.map(language => ({
    value: language,
    label: LANGUAGE_NAMES[language],
    description: isChinese(language) ? undefined : t('settings.chineseContentNote', { lng: language }),
  }));
  return (
    <OptionSheet
      title={t('settings.language')}
      options={options}
      value={useUiLanguage()}
      onChange={setLanguage}
      onClose={onClose}
    />
  );
}
