import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TableRow, TableValue } from '../sessions/TableRow';
import { CompareColumns } from './CompareTable';
import { SESSION_SYMBOLS } from './sessionSymbols';

/** A row with a longer value, such as "123456" or "10:59:59", uses smaller type. */
const MAX_REGULAR_VALUE_LENGTH = 5;

interface CompareValue {
  sessionIndex: number;
  text: string;
  isFastest: boolean;
}

interface CompareRowProps {
  label: string;
  values: CompareValue[];
}

/** Screen readers get one phrase: "Duration, A 12:41 fastest, B 13:08". */
export function CompareRow({ label, values }: CompareRowProps): ReactElement {
  const { t } = useTranslation();
  const spokenValues = values.map(({ sessionIndex, text, isFastest }) =>
    t(isFastest ? 'sessions.compare.fastestValue' : 'sessions.compare.value', {
      letter: SESSION_SYMBOLS[sessionIndex].letter,
      value: text,
    }),
  );
  const isCompact = values.some(
    ({ text }) => text.length > MAX_REGULAR_VALUE_LENGTH,
  );
  return (
    <TableRow label={[label, ...spokenValues].join(', ')}>
      <CompareColumns
        label={label}
        cells={values.map(({ text, isFastest }) => (
          <TableValue
            adjustsFontSizeToFit
            numberOfLines={1}
            style={isCompact && styles.compactValue}
            variant={isFastest ? 'bodyStrong' : 'body'}
            color={isFastest ? 'accentText' : 'text'}
          >
            {text}
          </TableValue>
        ))}
      />
    </TableRow>
  );
}

const styles = StyleSheet.create({
  compactValue: { fontSize: 13, letterSpacing: -0.5 },
});
