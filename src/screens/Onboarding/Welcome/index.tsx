import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, Row } from '../../../components/atoms';
import { LanguageSheet } from '../../../components/organisms';
import { Screen } from '../../../components/templates';
import { useAccountEmail } from '../../../hooks/access/useAccountEmail';
import { LANGUAGE_NAMES, useUiLanguage } from '../../../i18n/useUiLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { DARK_THEME, ThemeContext } from '../../../theme';
import { TileMosaic } from './components/TileMosaic';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const language = useUiLanguage();
  const accountEmail = useAccountEmail();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const footer = (
    <>
      <Row justify="center">
        <Button
          variant="muted"
          isCompact
          icon="globe"
          label={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </Row>
      <Button variant="accent" label={t('welcome.start')} onPress={() => navigation.navigate('OnboardingLevel')} />
      {accountEmail === null && (
        <Button variant="plain" isCompact label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </>
  );

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen header={false} footer={footer}>
        <Column justify="center" gap="xl" isGrowing>
          <TileMosaic />
          <Column gap="xs">
            <AppText role="heading" variant="display" isCentered>
              Apto
            </AppText>
            <AppText variant="title" isCentered>
              {t('welcome.headline')}
            </AppText>
            <AppText color="neutral" isCentered>
              {t('welcome.tagline')}
            </AppText>
          </Column>
        </Column>
        {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
      </Screen>
    </ThemeContext>
  );
}
