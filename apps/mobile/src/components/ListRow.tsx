import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RowText, useRowStyles, type RowTextProps } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowTextProps {
  /** An `Icon`, `IconTile` or `ColorSwatch`. */
  leading?: ReactNode;
  /** The current setting, shortened to one line. */
  value?: string;
  /** Defaults to a chevron if the row can be pressed; pass `null` for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  leading,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size="small" />,
  isDisabled,
  ...textProps
}: ListRowProps): ReactNode {
  const rowStyles = useRowStyles();
  const style = [rowStyles.row, rowStyles.divider];
  const content = (
    <>
      {leading}
      <RowText {...textProps} />
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
