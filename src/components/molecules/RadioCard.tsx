import type { ReactElement, ReactNode } from 'react';
import { BRAND, createThemedStyles } from '../../theme';
import { Card, Icon, Row, Touchable } from '../atoms';

export function RadioCard({
  isSelected,
  onPress,
  children,
}: {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <Row gap="md">
          <Icon name={isSelected ? 'checkCircle' : 'circle'} color={isSelected ? 'lime' : 'neutral'} size={24} />
          {children}
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  card: { borderWidth: 2, paddingVertical: 14 },
  selectedCard: { borderColor: BRAND.lime, backgroundColor: surfaces.lime },
}));
