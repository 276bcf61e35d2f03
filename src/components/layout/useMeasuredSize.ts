import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/photoGeometry';

/** Pass `onLayout` to a view. `size` is zero until that view has been laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen below the top of the stack can report no size; its last real size stays useful.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return { size, onLayout };
}
