import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/types';
import { SPACING } from '../../theme';
import { AppText, Button, Column, ProgressRing } from '../atoms';
import { HeroCard } from '../molecules';
import { Screen } from './Screen';

interface SummaryScreenProps {
  title: string;
  message: string;
  ringText: string;
  ringFraction: number;
  /** Shown above Done, which then becomes a secondary button. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The end of a practice session. */
export function SummaryScreen({
  title,
  message,
  ringText,
  ringFraction,
  actions,
  children,
}: SummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <>
      {actions}
      <Button variant={actions ? 'muted' : 'primary'} label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen backIcon="close" footer={footer}>
      <HeroCard>
        <Column gap="md" align="center" style={styles.result}>
          <ProgressRing fraction={ringFraction} size={140}>
            <AppText variant="title" maxFontSizeMultiplier={1.2}>
              {ringText}
            </AppText>
          </ProgressRing>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color="neutral" isCentered>
            {message}
          </AppText>
        </Column>
      </HeroCard>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ result: { paddingVertical: SPACING.xl } });
