import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { LiveLayout } from '../../features/training/LiveLayout';
import { StoppedSheet } from '../../features/training/StoppedSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { dismissSession, pauseSession } from '../../store/userThunks';
import type { AppScreenProps } from '../../types/routes';

export function LiveScreen({ navigation }: AppScreenProps<'Live'>): ReactNode {
  const dispatch = useAppDispatch();
  const training = useAppSelector(state => state.training);

  const savedId =
    training?.stage.kind === 'saved' ? training.stage.sessionId : null;
  const abandoned = training?.abandoned;
  const gone = training === null;

  // Going back pauses, and the pause asks whether to end.
  usePreventRemove(!gone && !savedId, () => dispatch(pauseSession()));

  useEffect(() => {
    if (savedId) {
      navigation.replace('SessionDetail', {
        id: savedId,
        justFinished: true,
        abandoned,
      });
    } else if (gone) navigation.goBack();
  }, [savedId, abandoned, gone, navigation]);

  useEffect(() => () => dispatch(dismissSession()), [dispatch]);

  if (gone) return null;
  return (
    <>
      <LiveLayout training={training} />
      <StoppedSheet training={training} />
    </>
  );
}
