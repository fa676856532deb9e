import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_PADDING } from '../../styles/metrics';
import { getCardSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { ...getCardSurface(theme), padding: CARD_PADDING },
  });
