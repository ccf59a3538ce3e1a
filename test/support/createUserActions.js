import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import MapView from 'react-native-maps';
import { toRegion } from './simulateNativeMap.js';

/** Returns what a traveler can do to the rendered `view`. Each action waits for its target. */
export function createUserActions(view) {
  // fireEvent returns the promise of an async handler, for which act() must not wait.
  async function pressByRole(role, name) {
    const elements = await view.findAllByRole(role, { name });
    // An open sheet renders after the screen below it.
    await act(async () => void fireEvent.press(elements.at(-1)));
  }

  function getTopmostMap() {
    return view.UNSAFE_getAllByType(MapView).at(-1);
  }

  return {
    pressByRole,
    pressButton: (name) => pressByRole('button', name),
    openTab: (name) => pressByRole(/^(button|tab)$/, name),
    async pressText(text) {
      const element = await view.findByText(text);
      await act(async () => void fireEvent.press(element));
    },
    async typeText(label, text) {
      const input = await view.findByLabelText(label);
      await act(async () => fireEvent.changeText(input, text));
    },
    pressAndroidBack: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
    panMap: (camera) =>
      act(async () =>
        getTopmostMap().props.onRegionChangeComplete(toRegion(camera), { isGesture: true }),
      ),
    longPressMap: ({ lat, lon }) =>
      act(async () =>
        getTopmostMap().props.onLongPress({
          nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
        }),
      ),
  };
}
