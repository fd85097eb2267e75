import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms';
import { ListCard, ListRow, TitledCard } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/types';
import { CREDITS } from './credits';

export function InformationScreen({ route }: ScreenProps<'Information'>): ReactElement {
  const { page } = route.params;
  const { t } = useTranslation();
  return (
    <Screen title={t(`information.${page}.title`)}>
      {t(`information.${page}.sections`, { returnObjects: true }).map(({ heading, text }) => (
        <TitledCard key={heading} title={heading}>
          <AppText>{text}</AppText>
        </TitledCard>
      ))}
      {page === 'about' && (
        <ListCard>
          {CREDITS.map(([work, authors, licence]) => (
            <ListRow key={work} title={work} subtitle={`${authors} · ${licence}`} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
