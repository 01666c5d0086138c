import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {title && (
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 3, gap: 0 },
  title: { marginTop: 13 },
});
