import fc from 'fast-check';

import { calculateChartLayout } from './chartLayout';

const axis = { formatValue: String };

function calculateLayout(yDomain, xDomain = [0, 10]) {
  return calculateChartLayout({ height: 200, xDomain, yDomain, xAxis: axis, yAxis: axis }, 300);
}

test('draws a flat series inside the plot', () => {
  const { yScale, plot } = calculateLayout([500, 500]);

  expect(yScale(500)).toBe((plot.top + plot.bottom) / 2);
});

test('centers a single point', () => {
  const { xScale, plot } = calculateLayout([0, 1], [3, 3]);

  expect(xScale(3)).toBe((plot.left + plot.right) / 2);
});

test('selects at most 5 value ticks for any range', () => {
  const property = fc.property(fc.integer(), fc.nat(), (low, span) => {
    expect(calculateLayout([low, low + span]).yTicks.length).toBeLessThanOrEqual(5);
  });
  fc.assert(property, { seed: 1 });
});
