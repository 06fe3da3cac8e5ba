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

/** Keeps the cards in view still while others come and go above them. */
export const useKeptPlace = (
  _lane: Lane,
): Pick<ScrollViewProps, 'maintainVisibleContentPosition'> => listProps;
