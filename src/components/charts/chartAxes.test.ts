import {
  createTimeGapAxis,
  createValueAxis,
  type ChartAxis,
} from './chartAxes';

function getLabels({ ticks }: ChartAxis) {
  return ticks.map(tick => tick.label);
}

describe('createValueAxis', () => {
  it('extends the range to round ticks', () => {
    const axis = createValueAxis({ min: 104, max: 176 }, { minSpan: 20 });

    expect(getLabels(axis)).toEqual(['100', '120', '140', '160', '180']);
  });

  it('widens a constant series to minSpan', () => {
    const axis = createValueAxis({ min: 150, max: 150 }, { minSpan: 20 });

    expect(axis).toMatchObject({ min: 140, max: 160 });
  });

  it('does not widen positive values below zero', () => {
    const axis = createValueAxis({ min: 2, max: 4 }, { minSpan: 30 });

    expect(axis).toMatchObject({ min: 0, max: 30 });
  });

  it('places ticks at round numbers of the displayed unit', () => {
    const axis = createValueAxis(
      { min: 0, max: 90 },
      { minSpan: 30, unitSize: 0.3048 },
    );

    expect(axis.ticks[1]).toEqual({ value: 30.48, label: '100' });
  });
});

describe('createTimeGapAxis', () => {
  it('places ticks at round times', () => {
    expect(getLabels(createTimeGapAxis({ min: 0, max: 71 }))).toEqual([
      '0:00',
      '+0:30',
      '+1:00',
      '+1:30',
    ]);
  });

  it('has a height when all sessions are level', () => {
    expect(createTimeGapAxis({ min: 0, max: 0 })).toMatchObject({
      min: 0,
      max: 10,
    });
  });

  it('extends below zero for a session that was ahead', () => {
    expect(getLabels(createTimeGapAxis({ min: -35, max: 50 }))).toContain(
      '−0:30',
    );
  });
});
