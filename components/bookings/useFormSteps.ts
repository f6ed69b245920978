import { useEffect, useState } from 'react';

import { BackHandler, Keyboard, Platform } from 'react-native';

import { useNavigation } from '@react-navigation/native';

export const FORM_STEPS = ['guest', 'schedule', 'summary'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

interface FormSteps {
  step: FormStep;
  /** A step that was reopened from the summary leads back to it. */
  nextStep: FormStep;
  openStep: (step: FormStep) => void;
  /** Returns to the previous step, or leaves the screen from the first one. */
  goBack: () => void;
}

export function useFormSteps(initialHistory: FormStep[]): FormSteps {
  const navigation = useNavigation();
  const [history, setHistory] = useState(initialHistory);
  const step = history[history.length - 1] ?? 'guest';
  const summaryIndex = history.indexOf('summary');
  const hasPreviousStep = history.length > 1;

  useEffect(() => {
    if (Platform.OS !== 'android' || !hasPreviousStep) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (!navigation.isFocused()) return false;
        setHistory((steps) => steps.slice(0, -1));
        return true;
      }
    );
    return () => subscription.remove();
  }, [hasPreviousStep, navigation]);

  return {
    step,
    nextStep: step === 'guest' && summaryIndex < 0 ? 'schedule' : 'summary',
    openStep(targetStep) {
      Keyboard.dismiss();
      setHistory(
        targetStep === 'summary' && summaryIndex >= 0
          ? history.slice(0, summaryIndex + 1)
          : [...history, targetStep]
      );
    },
    goBack() {
      if (hasPreviousStep) setHistory(history.slice(0, -1));
      else navigation.goBack();
    },
  };
}
