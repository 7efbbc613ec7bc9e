import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

const SCROLL_EDGE_HEIGHT = 40;
const SCROLL_STEP = 10;
const SCROLL_INTERVAL_MS = 16;

/** Returns the index of the row at contentY, searching outward from startIndex. */
function findRowIndex({ list, contentY, startIndex, rowCount }) {
  let index = startIndex;
  while (index > 0 && contentY < list.getLayout(index).y) {
    index -= 1;
  }
  while (index < rowCount - 1 && contentY >= list.getLayout(index + 1).y) {
    index += 1;
  }
  return index;
}

/**
 * Tracks a row that is dragged over the FlashList in listRef. drag is null or
 * { item, fromIndex, toIndex, startTop, height }. dragTop is the row's offset
 * from the top of the list's viewport.
 */
export function useDragReorder({ listRef, items, bottomInset, onMove }) {
  const [drag, setDrag] = useState(null);
  // Gesture callbacks can run before the render that follows setDrag.
  const dragRef = useRef(null);
  const scrollTimer = useRef(null);
  const dragTop = useSharedValue(0);
  const translation = useRef(0);
  // FlashList's own offset is wrong between a change of its header's height and the next scroll.
  const scrollOffset = useRef(0);
  useEffect(() => () => clearInterval(scrollTimer.current), []);

  function handleScroll({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  function storeDrag(value) {
    dragRef.current = value;
    setDrag(value);
  }

  function updateTargetIndex() {
    const list = listRef.current;
    const { startTop, height, toIndex } = dragRef.current;
    const centerY = startTop + translation.current + height / 2;
    const index = findRowIndex({
      list,
      contentY: centerY + scrollOffset.current - list.getFirstItemOffset(),
      startIndex: toIndex,
      rowCount: list.props.data.length,
    });
    if (index !== toIndex) {
      storeDrag({ ...dragRef.current, toIndex: index });
    }
  }

  function scrollAtEdge() {
    const list = listRef.current;
    const { startTop, height } = dragRef.current;
    const top = startTop + translation.current;
    const maxTop = list.getWindowSize().height - bottomInset - height;
    const isAtTop = translation.current < 0 && top < SCROLL_EDGE_HEIGHT;
    const isAtBottom =
      translation.current > 0 && top > maxTop - SCROLL_EDGE_HEIGHT;
    if (isAtTop || isAtBottom) {
      const step = isAtTop ? -SCROLL_STEP : SCROLL_STEP;
      list.scrollToOffset({
        offset: Math.max(scrollOffset.current + step, 0),
        animated: false,
      });
      updateTargetIndex();
    }
  }

  function startDrag(index) {
    const list = listRef.current;
    const { y, height } = list.getLayout(index);
    const startTop = list.getFirstItemOffset() + y - scrollOffset.current;
    translation.current = 0;
    dragTop.set(startTop);
    storeDrag({
      item: items[index],
      fromIndex: index,
      toIndex: index,
      startTop,
      height,
    });
    clearInterval(scrollTimer.current);
    scrollTimer.current = setInterval(scrollAtEdge, SCROLL_INTERVAL_MS);
  }

  function updateDrag(translationY) {
    if (dragRef.current) {
      translation.current = translationY;
      dragTop.set(dragRef.current.startTop + translationY);
      updateTargetIndex();
    }
  }

  async function endDrag({ isDropped }) {
    const endedDrag = dragRef.current;
    clearInterval(scrollTimer.current);
    dragRef.current = null;
    if (isDropped && endedDrag && endedDrag.toIndex !== endedDrag.fromIndex) {
      await onMove(endedDrag.item, endedDrag.toIndex);
    }
    setDrag(dragRef.current);
  }

  return { drag, dragTop, handleScroll, startDrag, updateDrag, endDrag };
}
