import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { Animated, Keyboard, PanResponder, type GestureResponderHandlers } from 'react-native';

import { easeTo, useEntrance } from '@/components/ui/motion';

import { useClose } from './ClosableTitle';

const PULL_TO_CLOSE = 100;

// In dp per millisecond.
const FLICK_SPEED = 0.5;

interface SheetMotion {
  /** 0 when the sheet is out of sight, 1 when it is up. */
  shown: Animated.Value;
  /** How far a finger has pulled it down. */
  pulled: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

/** Slides a sheet in, lets it follow a finger, and slides it out before its route goes. */
export function useSheetMotion(): SheetMotion {
  const navigation = useNavigation();
  const close = useClose();
  const shown = useEntrance(260);
  const [pulled] = useState(() => new Animated.Value(0));

  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => pulled.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) =>
        dy > PULL_TO_CLOSE || vy > FLICK_SPEED ? close() : easeTo(pulled, 0).start(),
      onPanResponderTerminate: () => easeTo(pulled, 0).start(),
    }),
  );

  useEffect(() => {
    let isLeaving = false;
    // Every way of closing passes through here, Android's Back included.
    const stopListening = navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      if (isLeaving) return;
      isLeaving = true;
      Keyboard.dismiss();
      easeTo(shown, 0).start(({ finished }) => {
        stopListening();
        if (finished) navigation.dispatch(event.data.action);
      });
    });
    return stopListening;
  }, [navigation, shown]);

  return { shown, pulled, panHandlers };
}
