import type { ReactElement, ReactNode } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';
import { useImportDraftStore } from '@/stores/importDraftStore';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import type { Action } from '../ui/controlTypes';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepIndicator, type StepLabel } from './StepIndicator';
import { TaskProgress } from './TaskProgress';

const CLOSE_ACTION: Required<Action> = {
  label: 'Close import',
  icon: 'close',
  onPress: navigateBack,
};

interface StepScreenProps {
  title: string;
  subtitle?: string;
  stepLabel: StepLabel;
  headerAction?: Required<Action>;
  footerCaption?: string;
  /** The buttons, which a slow task replaces with its progress. */
  footer: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of an import step. Its content ignores touches while a task runs. */
export function StepScreen(props: StepScreenProps): ReactElement {
  const { title, subtitle, stepLabel, headerAction, footerCaption, isScrollable = true } = props;
  const isBusy = useImportDraftStore((draft) => draft.task !== null);
  return (
    <Screen
      isScrollable={isScrollable}
      header={
        <Column>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            leadingAction={CLOSE_ACTION}
            action={headerAction}
          />
          <StepIndicator currentLabel={stepLabel} />
        </Column>
      }
      footer={
        <TaskProgress>
          {footerCaption ? (
            <AppText variant="caption" align="center">
              {footerCaption}
            </AppText>
          ) : null}
          {props.footer}
        </TaskProgress>
      }
    >
      <Column gap="md" fills={!isScrollable} style={{ pointerEvents: isBusy ? 'none' : 'auto' }}>
        {props.children}
      </Column>
    </Screen>
  );
}
