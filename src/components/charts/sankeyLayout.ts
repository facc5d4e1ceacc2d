import { sum } from 'd3-array';

import type { ColorToken } from '@/constants/colors';
import { MINIMUM_TOUCH_SIZE } from '@/constants/layout';

export const BAR_WIDTH = 8;

/** The height of the source bar, which sets the scale of the other bars. */
const TRUNK_HEIGHT = 280;
/** The trunk is centered within at most this height, so a long chart shows it without scrolling. */
const MAXIMUM_CENTERING_HEIGHT = 460;
const LABEL_HEIGHT = MINIMUM_TOUCH_SIZE;
/** Sources have the narrowest column, so their names often take two lines. */
const SOURCE_LABEL_HEIGHT = 54;
const BAR_GAP = 12;
const DESTINATION_X_FRACTION = 0.3;
const BRANCH_X_FRACTION = 0.71;
const BRANCH_CURVE_FRACTION = 0.45;

export interface SankeyNode {
  key: string;
  label: string;
  value: number;
  valueText: string;
  color: ColorToken;
  onPress?: () => void;
}

export interface SankeyData {
  /** Positive, with the same total as `destinations`. */
  sources: SankeyNode[];
  destinations: SankeyNode[];
  /** The division of one destination. A node without a positive value has a label only. */
  branch?: { parentKey: string; nodes: SankeyNode[] };
}

interface Span {
  top: number;
  height: number;
}

/** A ribbon's top left corner. The ribbon is straight from there to `curveX`. */
export interface RibbonStart {
  x: number;
  y: number;
  curveX: number;
}

export interface PositionedNode {
  node: SankeyNode;
  x: number;
  bar: Span;
  /** The box of the label, which is also the touch target. */
  label: Span & { width: number };
  /** Set when a ribbon ends at `bar`. */
  ribbonStart?: RibbonStart;
}

interface SankeyLayout {
  height: number;
  columnXs: number[];
  sources: PositionedNode[];
  destinations: PositionedNode[];
  branchNodes: PositionedNode[];
}

function getBottom({ top, height }: Span): number {
  return top + height;
}

/** Divides `span` into adjacent parts in proportion to the values of `nodes`. */
function divideSpan(span: Span, nodes: SankeyNode[]): Span[] {
  const values = nodes.map(({ value }) => Math.max(0, value));
  const scale = span.height / sum(values);
  return values.map((value, index) => ({
    top: span.top + sum(values.slice(0, index)) * scale,
    height: value * scale,
  }));
}

function getRowHeight({ height }: Span): number {
  return Math.max(LABEL_HEIGHT, height + BAR_GAP);
}

/** Gives each node a row with room for its bar and its label, starting at `column.top`. */
function stackNodes(
  nodes: SankeyNode[],
  parent: Pick<PositionedNode, 'x' | 'bar'>,
  column: { x: number; top: number; width: number; curveX: number },
): PositionedNode[] {
  const parts = divideSpan(parent.bar, nodes);
  return parts.map((part, index) => {
    const top = column.top + sum(parts.slice(0, index), getRowHeight);
    const height = getRowHeight(part);
    return {
      node: nodes[index],
      x: column.x,
      bar: { top: top + (height - part.height) / 2, height: part.height },
      label: { top, height, width: column.width },
      ribbonStart: { x: parent.x + BAR_WIDTH, y: part.top, curveX: column.curveX },
    };
  });
}

function measureStackHeight(nodes: SankeyNode[], parentHeight: number): number {
  return sum(divideSpan({ top: 0, height: parentHeight }, nodes), getRowHeight);
}

/** The first source is labelled above the trunk, and the others beneath it. */
function positionSources(nodes: SankeyNode[], trunk: Span, width: number): PositionedNode[] {
  return divideSpan(trunk, nodes).map((bar, index) => {
    const top = (index === 0 ? trunk.top : getBottom(trunk)) + (index - 1) * SOURCE_LABEL_HEIGHT;
    return { node: nodes[index], x: 0, bar, label: { top, height: SOURCE_LABEL_HEIGHT, width } };
  });
}

function positionBranch(
  nodes: SankeyNode[],
  parent: PositionedNode,
  x: number,
  chartWidth: number,
): PositionedNode[] {
  const centeredTop =
    parent.bar.top + (parent.bar.height - measureStackHeight(nodes, parent.bar.height)) / 2;
  // The ribbons part after the parent's label, so they do not cross the neighboring labels.
  const curveX = x - (x - parent.x) * BRANCH_CURVE_FRACTION;
  return stackNodes(nodes, parent, {
    x,
    top: Math.max(0, centeredTop),
    width: chartWidth - x,
    curveX,
  });
}

/** Ends a destination's label at the branch column when a branch label is beside it. */
function avoidBranch(placed: PositionedNode, branchNodes: PositionedNode[]): PositionedNode {
  const neighbor = branchNodes.find(
    ({ label }) => label.top < getBottom(placed.label) && placed.label.top < getBottom(label),
  );
  return neighbor
    ? { ...placed, label: { ...placed.label, width: neighbor.x - placed.x } }
    : placed;
}

/** Lays out the chart so that no labels overlap. Its height grows with the number of nodes. */
export function calculateSankeyLayout(
  { sources, destinations, branch }: SankeyData,
  width: number,
): SankeyLayout {
  const destinationX = Math.round(width * DESTINATION_X_FRACTION);
  const branchX = Math.round(width * BRANCH_X_FRACTION);
  const centeringHeight = Math.min(
    measureStackHeight(destinations, TRUNK_HEIGHT),
    MAXIMUM_CENTERING_HEIGHT,
  );
  const trunk = {
    top: Math.max(SOURCE_LABEL_HEIGHT, (centeringHeight - TRUNK_HEIGHT) / 2),
    height: TRUNK_HEIGHT,
  };

  const placedSources = positionSources(sources, trunk, destinationX);
  const placedDestinations = stackNodes(
    destinations,
    { x: 0, bar: trunk },
    { x: destinationX, top: 0, width: width - destinationX, curveX: BAR_WIDTH },
  );
  const parent = placedDestinations.find(({ node }) => node.key === branch?.parentKey);
  const branchNodes = branch && parent ? positionBranch(branch.nodes, parent, branchX, width) : [];
  const labelBottoms = [...placedSources, ...placedDestinations, ...branchNodes].map(({ label }) =>
    getBottom(label),
  );

  return {
    height: Math.max(getBottom(trunk), ...labelBottoms),
    columnXs: [0, destinationX, branchX],
    sources: placedSources,
    destinations: placedDestinations.map((placed) => avoidBranch(placed, branchNodes)),
    branchNodes,
  };
}
