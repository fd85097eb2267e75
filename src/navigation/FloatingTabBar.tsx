import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable, type IconName } from '../components/atoms';
import { useIsCompactScreen } from '../hooks/app/useIsCompactScreen';
import { useIsKeyboardVisible } from '../hooks/app/useIsKeyboardVisible';
import { BRAND, DARK_THEME, RADII, SIZES, SPACING, ThemeContext } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Dictionary: 'search',
  WordBook: 'cards',
  Exams: 'exam',
  Settings: 'settings',
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  if (useIsKeyboardVisible()) return null;
  return (
    <ThemeContext value={DARK_THEME}>
      <Row
        role="tablist"
        gap="xs"
        justify="space-between"
        style={[styles.bar, { bottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[name]} color={isSelected ? 'onAccent' : 'neutral'} size={isSelected ? 18 : 21} />
              {isSelected && (
                <AppText
                  variant={isCompact ? 'caption' : 'body'}
                  weight="bold"
                  color="onAccent"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {t(`tabs.${name}`)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: '3%',
    right: '3%',
    height: SIZES.tabBar,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.border,
    backgroundColor: BRAND.deepNavy,
    boxShadow: '0 8px 24px rgba(148, 194, 60, 0.22)',
  },
  tab: {
    flexGrow: 0.1,
    flexBasis: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_THEME.colors.card,
  },
  selectedTab: { flexGrow: 1, flexShrink: 1, flexBasis: 88, backgroundColor: BRAND.lime },
});
