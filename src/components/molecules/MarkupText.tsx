import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseMarkup } from '../../domain/markup';
import type { ColorName } from '../../theme';
import { AppText, type AppTextProps } from '../atoms';

interface MarkupTextProps extends Pick<AppTextProps, 'variant' | 'weight' | 'color' | 'language' | 'isCentered'> {
  markup: string;
  emphasisColor?: ColorName;
}

export function MarkupText({ markup, emphasisColor, ...textProps }: MarkupTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {parseMarkup(markup).map(({ text, style }, index) => {
        if (style === 'emphasis')
          return (
            <AppText key={index} {...textProps} weight="bold" color={emphasisColor ?? textProps.color}>
              {text}
            </AppText>
          );
        if (style === 'incorrect')
          return (
            <AppText key={index} {...textProps} color="red" style={styles.incorrect}>
              {text}
            </AppText>
          );
        return text;
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ incorrect: { textDecorationLine: 'line-through' } });
