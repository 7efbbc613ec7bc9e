import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '../../theme/tokens';
import { Icon } from './Icon';

// Below the scroll view's threshold, so that the drag activates first.
const ACTIVATION_DISTANCE = 2;

function listMoveActions({ index, lastIndex }) {
  return [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
    { name: 'moveToTop', label: 'Move to top', toIndex: 0 },
    { name: 'moveToBottom', label: 'Move to bottom', toIndex: lastIndex },
  ].filter(
    ({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex <= lastIndex,
  );
}

export function DragHandleIcon() {
  return (
    <View style={styles.handle}>
      <Icon source={GripHorizontal} size={20} color="onSurfaceVariant" />
    </View>
  );
}

/** The grip of a ReorderableList row. A screen reader gets move actions instead of the drag. */
export function DragHandle({ label, index, rowCount, reorder, onMove }) {
  const actions = listMoveActions({ index, lastIndex: rowCount - 1 });
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => reorder.startDrag(index))
    .onUpdate(({ translationY }) => reorder.updateDrag(translationY))
    .onEnd((event, isDropped) => reorder.endDrag({ isDropped }));

  function handleAction({ nativeEvent }) {
    onMove(actions.find(({ name }) => name === nativeEvent.actionName).toIndex);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Reorder ${label}, ${index + 1} of ${rowCount}`}
        accessibilityActions={actions.map(action => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={handleAction}
      >
        <DragHandleIcon />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
