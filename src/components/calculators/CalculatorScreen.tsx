import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CalculatorOutput } from '@/hooks/calculators/useCalculator';

import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { AnswerBar } from './AnswerBar';
import { AnswerCard, type Answer } from './AnswerCard';
import { UnsolvedCard } from './UnsolvedCard';

/** The distance from the bottom of the controls to the top of the answer's figure. */
const FIGURE_OFFSET = 56;
/** A screen reader hears the answer once typing pauses. */
const ANNOUNCEMENT_DELAY_MS = 1_000;

interface CalculatorScreenProps<Result> {
  output: CalculatorOutput<Result>;
  /** Chooses the question, above the answer. */
  controls: ReactNode;
  formatAnswer: (result: Result) => Answer;
  /** The content of the answer's card, beneath the figure. */
  renderBreakdown: (result: Result) => ReactNode;
  cardAction?: ReactNode;
  children: ReactNode;
}

/** Puts the answer above the fields, and repeats it in a bar once it has scrolled out of view. */
export function CalculatorScreen<Result>(props: CalculatorScreenProps<Result>): ReactElement {
  const { controls, formatAnswer, renderBreakdown, cardAction, children } = props;
  const { result, unsolvedReason, isStale } = props.output;
  const [controlsHeight, setControlsHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const [isFigureHidden, setIsFigureHidden] = useState(false);
  const answer = result === null ? null : formatAnswer(result);
  const announcement = answer ? `${answer.label}, ${answer.value}` : unsolvedReason;

  useEffect(() => {
    if (announcement === null) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [announcement]);

  return (
    <View style={styles.screen}>
      <Screen
        onScroll={({ nativeEvent }) =>
          setIsFigureHidden(nativeEvent.contentOffset.y > controlsHeight + FIGURE_OFFSET)
        }
      >
        <Column
          gap="sm"
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          style={styles.controls}
        >
          {controls}
        </Column>
        {result !== null && answer && (
          <View onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
            <AnswerCard answer={answer} isStale={isStale} action={cardAction}>
              {renderBreakdown(result)}
            </AnswerCard>
          </View>
        )}
        {unsolvedReason !== null && <UnsolvedCard reason={unsolvedReason} minHeight={cardHeight} />}
        {children}
      </Screen>
      {isFigureHidden && (
        <AnswerBar answer={answer} unsolvedReason={unsolvedReason} isStale={isStale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, controls: { paddingTop: SPACING.md } });
