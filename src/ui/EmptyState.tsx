import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { HeroCard } from './Card';
import { Mascot, type MascotExpression } from './Mascot';

interface EmptyStateProps {
  title: string;
  message: string;
  expression?: MascotExpression;
  /** Buttons that lead somewhere useful. */
  children: ReactNode;
}

export function EmptyState({
  title,
  message,
  expression = 'neutral',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <HeroCard fill="statusEmpty" style={styles.card}>
      <Mascot expression={expression} size={124} />
      <AppText variant="heading" color="onAccent" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="onAccent" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 20 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: SPACING.sm },
});
