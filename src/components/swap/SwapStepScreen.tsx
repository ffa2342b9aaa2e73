import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import type { Task } from '@/types/api';
import { SWAP_STEPS, type SwapStep } from '@/utils/swap/swapSteps';

interface SwapStepScreenProps extends ComponentProps<typeof StackScreen> {
  task: Task;
  step: SwapStep;
}

export function SwapStepScreen({ task, step, children, ...props }: SwapStepScreenProps): ReactElement {
  const { t } = useTranslation();
  const stepNumber = SWAP_STEPS.indexOf(step) + 1;
  const stepLabel = t('swap.step', { stepNumber, stepCount: SWAP_STEPS.length });
  return (
    <StackScreen
      {...props}
      subtitle={t('swap.stepWithName', { step: stepLabel, name: task.subscriber.name })}
    >
      <View style={styles.progress}>
        <ProgressSegments label={stepLabel} completedCount={stepNumber} totalCount={SWAP_STEPS.length} />
      </View>
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
});
