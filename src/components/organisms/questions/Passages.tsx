import type { ReactElement, ReactNode } from 'react';
import type { Passage } from '../../../domain/exercises/types';
import { AppText, Column } from '../../atoms';
import { TappableText } from '../TappableText';

interface PassagesProps {
  passages: Passage[];
  /** Replaces the default, which is text with tap-to-look-up. */
  renderText?: (text: string) => ReactNode;
}

export function Passages({ passages, renderText }: PassagesProps): ReactElement {
  return (
    <Column gap="lg">
      {passages.map(({ title, text }) => (
        <Column key={text} gap="xs">
          {title !== undefined && (
            <AppText variant="heading" language="es">
              {title}
            </AppText>
          )}
          {renderText ? (
            <AppText variant="passage" language="es">
              {renderText(text)}
            </AppText>
          ) : (
            <TappableText variant="passage" markup={text} />
          )}
        </Column>
      ))}
    </Column>
  );
}
