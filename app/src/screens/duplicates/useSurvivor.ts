import type { Candidate } from '@deskhand/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRead, useRecord, type Read } from '../../hooks';

/** The candidate that a screen's `id` names. If they were merged away, the screen moves on to the survivor. */
export function useSurvivor(id: string): Read<Candidate> {
  const navigation = useNavigation();
  const read = useRecord('candidate', id);
  const isGone = read.status === 'missing';
  const successor = useRead(
    'getCandidate',
    isGone ? { params: { id } } : undefined,
  );
  const survivorId = successor.data?.id ?? id;

  useEffect(() => {
    if (survivorId !== id) {
      navigation.dispatch(CommonActions.setParams({ id: survivorId }));
    }
  }, [navigation, id, survivorId]);

  const isFollowing =
    isGone && (successor.status === 'loading' || survivorId !== id);
  return isFollowing ? { ...read, status: 'loading' } : read;
}
