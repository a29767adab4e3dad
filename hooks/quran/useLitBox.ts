import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import type { LayoutRectangle, Text, View } from "react-native";

/**
 * Where the lit word lies among an ayah's rows. `drawing` names that word and how it is drawn, and each
 * change of it measures again: a browser tells `onLayout` of a new size, but not of a move.
 */
export function useLitBox(drawing: string | undefined, onMeasured?: (box: LayoutRectangle) => void) {
  const rowsRef = useRef<View>(null);
  const litRef = useRef<Text>(null);
  const [litBox, setLitBox] = useState<LayoutRectangle>();
  if (litBox && !drawing) setLitBox(undefined);

  function measureLit() {
    if (!rowsRef.current) return;
    litRef.current?.measureLayout(rowsRef.current, (x, y, width, height) => {
      setLitBox({ x, y, width, height });
      onMeasured?.({ x, y, width, height });
    });
  }
  const onRedrawn = useEffectEvent(measureLit);
  useLayoutEffect(() => onRedrawn(), [drawing]);

  return { rowsRef, litRef, litBox, measureLit };
}
