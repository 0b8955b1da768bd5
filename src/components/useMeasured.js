import { useState } from "react";

/** A view's `{ x, y, width, height }`, null until it has a size, and the `onLayout` that keeps it current. */
export function useMeasured() {
  const [layout, setLayout] = useState(null);
  // The web lays a hidden screen out at no size.
  const onLayout = ({ nativeEvent }) => nativeEvent.layout.height > 0 && setLayout(nativeEvent.layout);
  return [layout, onLayout];
}
