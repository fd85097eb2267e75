import { Children, type ReactElement, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import type { UiLanguage } from '../../domain/languages';
import { useUiLanguage } from '../../i18n/useUiLanguage';
import {
  FONT_FAMILIES,
  FONT_WEIGHTS,
  IPA_FONT_FAMILY,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeightName;
  color?: ColorName;
  isCentered?: boolean;
  /** 'zh' is content that is Chinese in every interface language. The default is the interface language. */
  language?: 'es' | 'zh' | 'ipa';
}

const IOS_HAN_FONT_FAMILIES: Record<UiLanguage, string> = {
  'zh-Hant': 'PingFang TC',
  'zh-Hans': 'PingFang SC',
  ja: 'Hiragino Sans',
  en: 'PingFang TC',
};
const HAN_RUN_PATTERN = /([\u3000-\u9fff\uff00-\uffef]+)/;

/** iOS would choose Han glyph forms by the device's languages, so each run of them names its font. */
function applyHanFont(children: ReactNode, hanStyle: TextStyle): ReactNode {
  return Children.map(children, child =>
    typeof child === 'string'
      ? child.split(HAN_RUN_PATTERN).map((run, index) =>
          index % 2 === 0 ? (
            run
          ) : (
            <Text key={index} style={hanStyle}>
              {run}
            </Text>
          ),
        )
      : child,
  );
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  language,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const uiLanguage = useUiLanguage();
  const { fontSize, lineHeight, weight: variantWeight } = TEXT_VARIANTS[variant];
  const fontWeight = weight ?? variantWeight;
  const hanLanguage = language === 'zh' && uiLanguage === 'ja' ? 'zh-Hant' : uiLanguage;
  const baseStyle: TextStyle = {
    flexShrink: 1,
    fontFamily: language === 'ipa' ? IPA_FONT_FAMILY : FONT_FAMILIES[fontWeight],
    fontSize,
    lineHeight,
    color: colors[color],
    textAlign: isCentered ? 'center' : undefined,
  };

  return (
    <Text
      accessibilityLanguage={language === 'es' ? 'es-ES' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[baseStyle, style]}
      {...textProps}
    >
      {Platform.OS === 'ios'
        ? applyHanFont(children, {
            fontFamily: IOS_HAN_FONT_FAMILIES[hanLanguage],
            fontWeight: FONT_WEIGHTS[fontWeight],
          })
        : children}
    </Text>
  );
}
