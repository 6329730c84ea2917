import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';

const createPanGesture = jest.spyOn(Gesture, 'Pan');

function renderList() {
  const onDragEnd = jest.fn();
  render(
    <GestureHandlerRootView>
      <DraggableFlatList
        data={['First', 'Second']}
        keyExtractor={item => item}
        renderItem={({ item, drag }) => (
          <Pressable role="button" aria-label={item} onPressIn={drag} />
        )}
        onDragEnd={onDragEnd}
      />
    </GestureHandlerRootView>,
  );
  return onDragEnd;
}

async function runAnimationFrames() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function emitPanEvent(handlerName: string, translationY = 0) {
  const gesture = createPanGesture.mock.results.at(-1)?.value;
  gesture.handlers[handlerName]?.({ translationY });
  await runAnimationFrames();
}

async function pressHandle() {
  await emitPanEvent('onTouchesDown');
  fireEvent(screen.getByRole('button', { name: 'First' }), 'pressIn');
  await runAnimationFrames();
}

test('ends the drag when the scroll view cancels the touch', async () => {
  const onDragEnd = renderList();
  await pressHandle();

  await emitPanEvent('onTouchesCancelled');

  expect(onDragEnd).toHaveBeenCalledTimes(1);
});

test('ends the drag on a tap that follows a pan with no active row', async () => {
  const onDragEnd = renderList();
  await emitPanEvent('onUpdate', 40);
  await emitPanEvent('onEnd', 40);
  await pressHandle();

  await emitPanEvent('onTouchesUp');

  expect(onDragEnd).toHaveBeenCalledTimes(1);
});

test('has no active row after a drop at the same index', async () => {
  const onDragEnd = renderList();
  await pressHandle();
  await emitPanEvent('onTouchesUp');

  await emitPanEvent('onTouchesDown');
  await emitPanEvent('onTouchesUp');

  expect(onDragEnd).toHaveBeenCalledTimes(1);
});
