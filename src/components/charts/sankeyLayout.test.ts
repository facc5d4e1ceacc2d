import { cross, min, range } from 'd3-array';

import { calculateSankeyLayout } from './sankeyLayout';

/** The inner width of a card on a screen that is 320 points wide. */
const NARROW_WIDTH = 256;

function buildNodes(prefix, values) {
  return values.map((value, index) => ({ key: `${prefix}${index}`, value }));
}

function listCrowdedLabels() {
  const { sources, destinations, branchNodes } = calculateSankeyLayout(
    {
      sources: buildNodes('source', [9_000, 20, 9]),
      destinations: buildNodes('category', [9_000, ...range(29).map(() => 1)]),
      branch: { parentKey: 'category2', nodes: buildNodes('tag', [0.5, 0.3, 0.1, 0.1]) },
    },
    NARROW_WIDTH,
  );
  return [...sources, ...destinations, ...branchNodes].map(({ x, label }) => ({ x, ...label }));
}

function areOverlapping([first, second]) {
  return (
    first !== second &&
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    Math.round(first.top) < Math.round(second.top + second.height) &&
    Math.round(second.top) < Math.round(first.top + first.height)
  );
}

test('keeps the labels of 30 categories apart at 320 points', () => {
  const labels = listCrowdedLabels();
  expect(cross(labels, labels).filter(areOverlapping)).toEqual([]);
});

test('makes every label a touch target of 44 points', () => {
  expect(min(listCrowdedLabels(), ({ width, height }) => Math.min(width, height))).toBe(44);
});

test('draws bars in proportion to their values', () => {
  const data = { sources: buildNodes('source', [4]), destinations: buildNodes('category', [3, 1]) };
  const { destinations } = calculateSankeyLayout(data, NARROW_WIDTH);
  expect(destinations.map(({ bar }) => bar.height)).toEqual([210, 70]);
});

test('gives a negative branch node no bar', () => {
  const data = {
    sources: buildNodes('source', [4]),
    destinations: buildNodes('category', [4]),
    branch: { parentKey: 'category0', nodes: buildNodes('tag', [5, -1]) },
  };
  const { branchNodes } = calculateSankeyLayout(data, NARROW_WIDTH);
  expect(branchNodes.map(({ bar }) => bar.height)).toEqual([280, 0]);
});
