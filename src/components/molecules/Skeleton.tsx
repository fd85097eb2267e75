import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Card, Column } from '../atoms';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

export type SkeletonShape = 'list' | 'detail';

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return <View style={{ width, height, borderRadius: RADII.badge, backgroundColor: useTheme().surfaces.neutral }} />;
}

function SkeletonLines(): ReactElement {
  return (
    <Column gap="sm">
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="80%" height={12} />
    </Column>
  );
}

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {shape === 'list' ? (
        <ListCard>
          {range(6).map(index => (
            <ListRow key={index} leading={<SkeletonBlock width={40} height={40} />} title={<SkeletonLines />} />
          ))}
        </ListCard>
      ) : (
        <>
          <SkeletonBlock width="60%" height={34} />
          <SkeletonBlock width="100%" height={110} />
          {range(3).map(index => (
            <Card key={index}>
              <SkeletonLines />
            </Card>
          ))}
        </>
      )}
    </Column>
  );
}
