import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { useFace, useFaceStyles, type Face } from '../hooks/useFace';
import type { SummaryContent } from '../presentation/summaryContent';
import { Figure } from './Figure';
import { FigurePair } from './FigurePair';
import { Pill } from './Pill';
import { ScrollingScreen } from './ScrollingScreen';
import { WatchButton, type WatchAction } from './WatchButton';
import { WatchText } from './WatchText';

interface SummaryDetailsProps {
  summary: SummaryContent;
  saveAction: WatchAction;
  discardAction: WatchAction;
}

/** The totals and Save fill the face. The other figures and Discard are below them. */
export function SummaryDetails({
  summary,
  saveAction,
  discardAction,
}: SummaryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useFace();
  const styles = useFaceStyles(createStyles);
  return (
    <ScrollingScreen>
      <View style={styles.totals}>
        {summary.isNewBest ? (
          <Pill
            tone="accent"
            icon={Trophy}
            label={t('watch.summary.newBest', { routeTime: summary.routeTime })}
          />
        ) : (
          <WatchText variant="title" role="heading">
            {t('watch.summary.title')}
          </WatchText>
        )}
        <Figure text={summary.duration} size={40} maxWidth={166} />
        <FigurePair
          cellWidth={90}
          left={{ value: summary.distance.value, label: summary.distance.unit }}
          right={{
            value: summary.averageHeartRate.value,
            label: t('watch.summary.averageHeartRate'),
          }}
        />
      </View>
      <WatchButton {...saveAction} />
      <Icon icon={ChevronDown} color="mutedText" size={scaleSize(18)} />
      <View style={styles.rows}>
        {summary.rows.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label} ${value}`}
            style={styles.row}
          >
            <WatchText color="mutedText">{label}</WatchText>
            <WatchText variant="label">{value}</WatchText>
          </View>
        ))}
      </View>
      <WatchButton {...discardAction} variant="destructive" />
    </ScrollingScreen>
  );
}

const createStyles = ({ scaleSize }: Face) =>
  StyleSheet.create({
    totals: { alignItems: 'center', marginBottom: scaleSize(3) },
    rows: {
      gap: scaleSize(6),
      marginVertical: scaleSize(7),
      minWidth: scaleSize(160),
    },
    row: {
      alignItems: 'baseline',
      flexDirection: 'row',
      gap: scaleSize(6),
      justifyContent: 'space-between',
    },
  });
