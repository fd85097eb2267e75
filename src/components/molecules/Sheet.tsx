import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedProgress } from '../../hooks/app/useAnimatedProgress';
import { createThemedStyles, PAGE_MARGIN, RADII, SPACING } from '../../theme';
import { AppText, Column, IconButton, KeyboardAvoider, Row } from '../atoms';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view while children scroll. */
  footer?: ReactElement;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedProgress().interpolate({ inputRange: [0, 1], outputRange: [120, 0] });
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoider style={styles.scrim}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
          <Row style={styles.header}>
            <Column isFlexible>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <Column style={styles.content}>{footer}</Column>}
        </Animated.View>
      </KeyboardAvoider>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: PAGE_MARGIN, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  content: { gap: SPACING.md, padding: PAGE_MARGIN, paddingTop: SPACING.sm },
}));
