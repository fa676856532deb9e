import type { ReactElement } from 'react';
import { ScrollingScreen } from '../components/ScrollingScreen';
import { RoundButtonPair, type RoundAction } from '../components/WatchButton';
import { WatchText } from '../components/WatchText';
import { useFace } from '../hooks/useFace';

interface QuestionScreenProps {
  title: string;
  detail: string;
  left: RoundAction;
  right: RoundAction;
}

export function QuestionScreen({
  title,
  detail,
  left,
  right,
}: QuestionScreenProps): ReactElement {
  const { scaleSize } = useFace();
  return (
    <ScrollingScreen>
      <WatchText
        variant="title"
        role="heading"
        style={{ maxWidth: scaleSize(146) }}
      >
        {title}
      </WatchText>
      <WatchText color="mutedText">{detail}</WatchText>
      <RoundButtonPair left={left} right={right} />
    </ScrollingScreen>
  );
}
