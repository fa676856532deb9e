import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comparison } from '../../domain/sessions/comparison';
import { radii, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { PressableSurface } from '../common/PressableSurface';
import { SessionBadge, type SessionBadgeKind } from '../sessions/SessionBadge';
import { formatSessionDate } from './formatSessionDate';
import { SessionLetter } from './SessionLetter';
import { SESSION_SYMBOLS } from './sessionSymbols';

interface SessionColumnHeaderProps {
  comparison: Comparison;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SessionColumnHeader({
  comparison,
  index,
  isSelected,
  onPress,
}: SessionColumnHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dateParts = formatSessionDate(comparison.sessions, index);
  const badgeKinds = listBadgeKinds(comparison, index);
  const spokenParts = [
    t('sessions.compare.sessionName', {
      letter: SESSION_SYMBOLS[index].letter,
    }),
    ...dateParts,
    ...badgeKinds.map(kind => t(`sessions.badges.${kind}`)),
  ];

  return (
    <PressableSurface
      aria-label={spokenParts.join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.header, isSelected && styles.selectedHeader]}
    >
      <SessionLetter index={index} />
      <View>
        {dateParts.map((part, partIndex) => (
          <AppText
            key={part}
            align="center"
            variant={partIndex === 0 ? 'captionStrong' : 'caption'}
            color={partIndex === 0 ? 'text' : 'mutedText'}
          >
            {part}
          </AppText>
        ))}
      </View>
      {badgeKinds.map(kind => (
        <SessionBadge key={kind} kind={kind} />
      ))}
    </PressableSurface>
  );
}

function listBadgeKinds(
  { sessions, best }: Comparison,
  index: number,
): SessionBadgeKind[] {
  const kinds: SessionBadgeKind[] = index === best.index ? ['best'] : [];
  return sessions[index].session.routeDurationS === null
    ? [...kinds, 'partial']
    : kinds;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      alignSelf: 'stretch',
      borderRadius: radii.input,
      flexGrow: 1,
      gap: spacing.xs,
      marginVertical: -6,
      paddingVertical: 6,
    },
    selectedHeader: { backgroundColor: colors.inputBackground },
  });
