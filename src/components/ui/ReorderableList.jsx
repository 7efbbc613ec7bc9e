import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useDragReorder } from '../../hooks/useDragReorder';
import { motion, radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { DragHandle, DragHandleIcon } from './DragHandle';

// FlashList's default would scroll along with a first row that is moved.
const NO_POSITION_ANCHOR = { disabled: true };

/** Returns how far the row at index moves to open a gap for the dragged row. */
function getRowShift(index, { fromIndex, toIndex, height }) {
  if (index > fromIndex && index <= toIndex) {
    return -height;
  }
  return index < fromIndex && index >= toIndex ? height : 0;
}

function ShiftingRow({ index, drag, children }) {
  const isDragging = drag !== null;
  const shift = isDragging ? getRowShift(index, drag) : 0;
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      {
        // After a drop the row is laid out where it was shifted to.
        translateY: isDragging
          ? withTiming(shift, { duration: motion.pressDurationMs })
          : 0,
      },
    ],
  }));
  return (
    <Animated.View
      style={[shiftStyle, index === drag?.fromIndex && styles.hidden]}
    >
      {children}
    </Animated.View>
  );
}

/** A copy outside the list, because the list recycles a row that scrolls away. */
function DraggedRow({ top, children }) {
  const backgroundColor = useColors().primaryContainer;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: top.get() }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.dragged, { backgroundColor }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * A virtualized list of items with an id, ordered by dragging. Other props go
 * to FlashList.
 *
 * @param {Function} props.renderItem Takes { item, index, dragHandle }, and puts dragHandle in the row.
 * @param {Function} props.getItemLabel Returns an item's name for screen readers.
 * @param {Function} props.onMove Takes (item, toIndex), the item's index after the move.
 *   If it returns a promise, the row stays lifted until that resolves.
 * @param {number} [props.bottomInset] The height that floating bars cover.
 */
export function ReorderableList({
  items,
  renderItem,
  getItemLabel,
  onMove,
  bottomInset = 0,
  ...props
}) {
  const listRef = useRef(null);
  const reorder = useDragReorder({ listRef, items, bottomInset, onMove });
  const { drag, dragTop } = reorder;

  function renderRow({ item, index }) {
    const dragHandle = (
      <DragHandle
        label={getItemLabel(item)}
        index={index}
        rowCount={items.length}
        reorder={reorder}
        onMove={toIndex => onMove(item, toIndex)}
      />
    );
    return (
      <ShiftingRow index={index} drag={drag}>
        {renderItem({ item, index, dragHandle })}
      </ShiftingRow>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => String(item.id)}
        renderItem={renderRow}
        onScroll={reorder.handleScroll}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.section }}
        {...props}
      />
      {drag && (
        <DraggedRow top={dragTop}>
          {renderItem({
            item: drag.item,
            index: drag.toIndex,
            dragHandle: <DragHandleIcon />,
          })}
        </DraggedRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  dragged: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderRadius: radii.card,
    boxShadow: '0 6px 20px rgba(25, 21, 17, 0.25)',
    pointerEvents: 'none',
  },
});
