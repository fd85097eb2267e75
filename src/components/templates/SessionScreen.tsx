import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/types';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { AppText, Column, IconButton, ProgressBar, Row } from '../atoms';
import { Screen, type ScreenProps } from './Screen';

interface SessionScreenProps extends Pick<ScreenProps, 'scrolls' | 'footer' | 'children'> {
  completedCount: number;
  totalCount: number;
}

/** One step of a practice session, under a progress bar. */
export function SessionScreen({ completedCount, totalCount, ...screenProps }: SessionScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <Row gap="md" style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      <Column isFlexible>
        <ProgressBar value={completedCount} maxValue={totalCount} />
      </Column>
      <AppText weight="bold">{`${Math.min(completedCount + 1, totalCount)} / ${totalCount}`}</AppText>
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({ header: { minHeight: 56, paddingLeft: SPACING.sm, paddingRight: PAGE_MARGIN } });
