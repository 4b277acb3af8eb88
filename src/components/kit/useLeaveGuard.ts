import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask, type Question } from './Question';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** While `unsaved`, anything that would remove the screen asks first. */
export function useLeaveGuard(unsaved: boolean, question: Partial<Question> = {}): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await ask({ ...DISCARD, ...question })) navigation.dispatch(data.action);
  });
}
