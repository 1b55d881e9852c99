import {useRef, useState} from 'react';
import {View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import type {SignatureField} from '@hallkeep/contract';
import {moveField, toPageFraction} from '../../utils/documents/fieldGeometry';
import type {Point, Size} from '../../utils/documents/fieldGeometry';
import {Text} from '../common';

const MIN_TARGET_SIZE = 44;
const NO_OFFSET: Point = {x: 0, y: 0};

const moveActions = [
  {name: 'moveUp', label: 'Move up', offset: {x: 0, y: -0.05}},
  {name: 'moveDown', label: 'Move down', offset: {x: 0, y: 0.05}},
  {name: 'moveLeft', label: 'Move left', offset: {x: -0.05, y: 0}},
  {name: 'moveRight', label: 'Move right', offset: {x: 0.05, y: 0}},
];

interface Props {
  field: SignatureField;
  signerName: string;
  pageSize: Size;
  isSelected: boolean;
  onSelect(): void;
  onChange(field: SignatureField): void;
}

export function DraggableField(props: Props) {
  const {field, signerName, pageSize, isSelected, onSelect, onChange} = props;
  const dragStart = useRef(NO_OFFSET);
  // Kept here until release, so that a drag re-renders only this field.
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);

  function startDrag({nativeEvent}: GestureResponderEvent) {
    dragStart.current = {x: nativeEvent.pageX, y: nativeEvent.pageY};
    onSelect();
  }

  function getDragOffset({nativeEvent}: GestureResponderEvent) {
    const x = nativeEvent.pageX - dragStart.current.x;
    const y = nativeEvent.pageY - dragStart.current.y;
    return toPageFraction({x, y}, pageSize);
  }

  function endDrag(event: GestureResponderEvent) {
    onChange(moveField(field, getDragOffset(event)));
    setDragOffset(NO_OFFSET);
  }

  function runAccessibilityAction(actionName: string) {
    const action = moveActions.find(({name}) => name === actionName);
    onSelect();
    onChange(moveField(field, action?.offset ?? NO_OFFSET));
  }

  const {x, y, width, height} = moveField(field, dragOffset);
  const frame = {
    left: x * pageSize.width,
    top: y * pageSize.height,
    width: width * pageSize.width,
    height: height * pageSize.height,
  };
  const colors = isSelected
    ? 'border-purple bg-lavender-30/90'
    : 'border-lavender bg-lavender-10/90';
  return (
    <View
      accessible
      role="button"
      aria-label={`Field for ${signerName}`}
      accessibilityActions={[{name: 'activate'}, ...moveActions]}
      onAccessibilityAction={({nativeEvent}) =>
        runAccessibilityAction(nativeEvent.actionName)
      }
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - frame.height) / 2)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={event => setDragOffset(getDragOffset(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => setDragOffset(NO_OFFSET)}
      className={`absolute justify-center overflow-hidden rounded-pill border-2 px-1 ${colors}`}
      style={frame}>
      <Text
        size={12}
        weight="bold"
        tone="purple"
        numberOfLines={1}
        selectable={false}
        allowFontScaling={false}
        className="text-center">
        {signerName}
      </Text>
    </View>
  );
}
