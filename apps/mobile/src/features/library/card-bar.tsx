import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, SPACING } from '../../ui';

/** A row of a card: `children`, then icon buttons whose touch areas overlap the card's padding. */
export function CardBar({
  children,
  actions,
}: {
  children?: ReactNode;
  actions: ReactNode;
}): ReactNode {
  return (
    <Row gap={0} style={styles.bar}>
      <View style={styles.content}>{children}</View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -SPACING.sm, marginEnd: -SPACING.md },
  content: { flex: 1, paddingVertical: SPACING.sm },
});
