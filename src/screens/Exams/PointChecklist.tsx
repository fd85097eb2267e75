import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Touchable } from '../../components/atoms';
import { ListRow, TitledCard } from '../../components/molecules';
import type { TranslatedText } from '../../domain/lessons';

/** A task's required points. The check marks guide a self-assessment and are not stored. */
export function PointChecklist({ points }: { points: TranslatedText[] }): ReactElement {
  const { t } = useTranslation();
  const [coveredPoints, setCoveredPoints] = useState<string[]>([]);
  return (
    <TitledCard title={t('rating.checklist', { done: coveredPoints.length, total: points.length })}>
      <Column>
        {points.map(({ es, zh }) => {
          const isCovered = coveredPoints.includes(es);
          return (
            <Touchable
              key={es}
              role="checkbox"
              aria-checked={isCovered}
              onPress={() => setCoveredPoints(xor(coveredPoints, [es]))}
            >
              <ListRow
                leading={<Icon name={isCovered ? 'checkCircle' : 'circle'} color={isCovered ? 'lime' : 'neutral'} />}
                title={<AppText language="es">{es}</AppText>}
                subtitle={zh}
              />
            </Touchable>
          );
        })}
      </Column>
    </TitledCard>
  );
}
