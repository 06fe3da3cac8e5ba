import type { Application } from '@deskhand/core';
import type { RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { cardGap, type PlaceOf } from './cardSize';

type Lane = {
  list: RefObject<FlatList<Application> | null>;
  scrolledTo: RefObject<number>;
  cards: Application[];
  placeOf: PlaceOf;
};

const listProps = {
  maintainVisibleContentPosition: {
    minIndexForVisible: 0,
    autoscrollToTopThreshold: cardGap,
  },
};

/** Preserves the visible cards' position when cards are inserted or removed above them. */
export const useScrollAnchor = (
  _lane: Lane,
): Pick<ScrollViewProps, 'maintainVisibleContentPosition'> => listProps;
