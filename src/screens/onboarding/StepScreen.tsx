import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {HeaderBar, Screen, Text} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SIZE, SPACING} from '../../theme';

const STEPS = ['location', 'calculation', 'sound', 'notifications'] as const;

interface StepScreenProps {
  step: (typeof STEPS)[number];
  illustration?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

export function StepScreen({step, illustration, footer, children}: StepScreenProps): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <Screen header={<StepHeader stepNumber={STEPS.indexOf(step) + 1} />} footer={footer}>
      {illustration}
      <View style={styles.textColumn}>
        <Text role="heading" variant="title" isCentered>
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="textMuted" isCentered>
          {t(`onboarding.${step}.message`)}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

function StepHeader({stepNumber}: {stepNumber: number}): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <HeaderBar>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', {stepNumber, stepCount: STEPS.length})}
        style={styles.progress}>
        {STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index < stepNumber && styles.filledSegment]} />
        ))}
      </View>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginEnd: SIZE.touchTarget + SPACING.sm,
  },
  segment: {width: 32, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border},
  filledSegment: {backgroundColor: colors.primary},
  textColumn: {gap: SPACING.xs, padding: SPACING.sm},
}));
