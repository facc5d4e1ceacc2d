import type { ReactElement, ReactNode } from 'react';
import { Pressable, type AccessibilityProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { Row } from './Row';

export interface FieldLabelProps {
  label: string;
  /** A short note at the end of the label's line. */
  labelDetail?: string;
  /** A sentence beneath the field, replaced by `error`. */
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldLabelProps, AccessibilityProps {
  tabIndex?: -1;
  isActive: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The outlined box of a field, with its label inside and its message beneath. */
export function FieldFrame({
  label,
  labelDetail,
  hint,
  error,
  isActive,
  children,
  ...pressableProps
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Pressable
        {...pressableProps}
        style={({ pressed }) => [
          styles.frame,
          (isActive || pressed) && styles.active,
          Boolean(error) && styles.invalid,
        ]}
      >
        <Row gap="xs" justify="space-between">
          <AppText aria-hidden variant="caption" color={error ? 'negative' : 'textMuted'}>
            {label}
          </AppText>
          {labelDetail ? <AppText variant="caption">{labelDetail}</AppText> : null}
        </Row>
        <Row gap="xs" justify="space-between">
          {children}
        </Row>
      </Pressable>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.info },
  invalid: { borderColor: colors.negative },
  hint: { paddingHorizontal: SPACING.xs },
}));
