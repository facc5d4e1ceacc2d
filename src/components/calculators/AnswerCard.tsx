import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { FigureText } from '../ui/FigureText';
import { Row } from '../ui/Row';
import { StatusBadge } from '../ui/StatusBadge';
import { Surface } from '../ui/Surface';

export const STALE_LABEL = 'Last valid result';

export interface Answer {
  label: string;
  value: string;
}

interface AnswerCardProps {
  answer: Answer;
  isStale: boolean;
  action: ReactNode;
  children: ReactNode;
}

export function AnswerCard({ answer, isStale, action, children }: AnswerCardProps): ReactElement {
  return (
    <Surface>
      <View style={styles.answer}>
        <Row justify="space-between" style={styles.heading}>
          <AppText aria-hidden variant="caption">
            {answer.label}
          </AppText>
          <View style={styles.action}>
            {isStale ? <StatusBadge label={STALE_LABEL} /> : action}
          </View>
        </Row>
        <View accessible role="heading" aria-label={`${answer.label}, ${answer.value}`}>
          <FigureText variant="amountHero">{answer.value}</FigureText>
        </View>
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  answer: { marginTop: -4, marginBottom: -2 },
  heading: { minHeight: 28 },
  action: { flexShrink: 1 },
});
