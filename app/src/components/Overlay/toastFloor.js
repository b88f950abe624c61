import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import sharedValue from './sharedValue';

const floor = sharedValue(0);

/** Keeps toasts above the bottom `height` points of the screen in view. */
export const useToastFloor = (height) =>
  useFocusEffect(useCallback(() => floor.set(height), [height]));

export const useFloorHeight = () =>
  useSyncExternalStore(floor.subscribe, floor.get);
