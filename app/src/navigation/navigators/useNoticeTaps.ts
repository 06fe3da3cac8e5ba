import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { notifier } from '../../services/notifications/notifier';

export function useNoticeTaps(): void {
  const linkTo = useLinkTo();
  useEffect(() => notifier.onTap(linkTo), [linkTo]);
}
