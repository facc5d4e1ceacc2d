import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeSuccess } from '@/lib/retirement/resultText';
import { getVerdict } from '@/lib/retirement/successDisplay';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import type { Action } from '../../ui/controlTypes';
import { Row } from '../../ui/Row';
import { StatusBadge } from '../../ui/StatusBadge';
import { Surface } from '../../ui/Surface';
import { TextButton } from '../../ui/TextButton';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { SuccessRing } from '../SuccessRing';

interface VerdictCardProps {
  successRate: number;
  endAge: number;
  fixesLink?: Action;
}

export function VerdictCard({ successRate, endAge, fixesLink }: VerdictCardProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const verdict = getVerdict(successRate);
  const sentence = describeSuccess(successRate, endAge);
  useEffect(() => AccessibilityInfo.announceForAccessibility(sentence), [sentence]);

  return (
    <Surface>
      <Row gap="lg">
        <SuccessRing size={isNarrow ? 'medium' : 'large'} successRate={successRate} />
        <Column fills gap="sm">
          <StatusBadge
            {...verdict}
            icon={verdict.tone === 'positive' ? 'checkmark-circle' : 'alert-circle'}
          />
          <AppText variant="rowTitle">{sentence}</AppText>
          {fixesLink && <TextButton {...fixesLink} icon="arrow-down" />}
        </Column>
      </Row>
    </Surface>
  );
}
