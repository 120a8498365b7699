import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The bar does not scroll, so its title grows less than body text. */
const MAX_TITLE_SCALE = 1.4;

interface AppBarProps {
  /** A string is the screen's heading; an element, such as a search field, replaces it. */
  title: ReactNode;
  onBack?: () => void;
  actions?: ReactNode;
}

export function AppBar({ title, onBack, actions }: AppBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.leadingTitle]}>
        {typeof title === 'string' ? (
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1, marginStart: SPACING.xs, marginEnd: SCREEN_PADDING - SPACING.xs },
  leadingTitle: { marginStart: SCREEN_PADDING - SPACING.xs },
});
