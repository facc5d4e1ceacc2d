import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { FigureText } from '../ui/FigureText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { STALE_LABEL, type Answer } from './AnswerCard';

interface AnswerBarProps {
  answer: Answer | null;
  unsolvedReason: string | null;
  isStale: boolean;
}

/** Overlays the top of the scroll view, so that showing it does not move the focused field. */
export function AnswerBar({ answer, unsolvedReason, isStale }: AnswerBarProps): ReactElement {
  const styles = useStyles();
  const answerLabel = isStale ? STALE_LABEL : answer?.label;
  return (
    <View accessible role="status" style={styles.bar}>
      <Row style={styles.content}>
        {!answer && <Icon name="alert-circle" color="warning" />}
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAXIMUM_GRAPHIC_FONT_SCALE}
        >
          {unsolvedReason ?? answerLabel}
        </AppText>
        {answer && (
          <Column fills>
            <FigureText variant="amountMedium" align="right">
              {answer.value}
            </FigureText>
          </Column>
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.infoSurface,
  },
  content: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
