import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { layout } from '../tokens';
import { useDurationMs } from '../useDurationMs';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;
const MIN_SIZE_STYLE = { minHeight: layout.minTouchSize, minWidth: layout.minTouchSize };

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48 pt target with a role and press feedback. */
export function Touchable({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  const opacity = pressableProps.disabled ? DISABLED_OPACITY : enabledOpacity;
  const transition: CSSTransitionProperties = {
    transitionProperty: 'opacity',
    transitionDuration: useDurationMs('press'),
  };

  return (
    <AnimatedPressable
      role="button"
      style={[MIN_SIZE_STYLE, style, { opacity }, transition]}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
