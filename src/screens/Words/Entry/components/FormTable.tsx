import type { ReactElement } from 'react';
import { AppText, Card, Row } from '../../../../components/atoms';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../../../theme';

interface FormRow {
  label: string;
  form: string;
  isIrregular?: boolean;
  isHighlighted: boolean;
}

export function FormTable({ rows }: { rows: FormRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.card}>
      {rows.map(({ label, form, isIrregular, isHighlighted }) => (
        <Row key={label + form} accessible style={[styles.row, isHighlighted && styles.highlightedRow]}>
          <AppText color="neutral" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="heading" color={isIrregular ? 'red' : 'text'} language="es" style={styles.form}>
            {isIrregular ? `${form}*` : form}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  card: { padding: 6 },
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.icon,
  },
  highlightedRow: { backgroundColor: surfaces.lime },
  label: { flex: 3 },
  form: { flex: 4 },
}));
