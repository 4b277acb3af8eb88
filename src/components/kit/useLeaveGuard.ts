import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use } from 'react';
import { t } from '../../services/words';
import { Preloaded } from './Preload';
import { ask, type Question } from './Question';

/** While `unsaved`, anything that would remove the screen asks first. */
export function useLeaveGuard(unsaved: boolean, question: Partial<Question> = {}): void {
  const navigation = useNavigation();
  usePreventRemove(!use(Preloaded) && unsaved, async ({ data }) => {
    const leaving = await ask({
      title: t('kit.discardChanges'),
      message: t('kit.changesNotSaved'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('kit.keepEditing'),
      danger: true,
      ...question,
    });
    if (leaving) navigation.dispatch(data.action);
  });
}
