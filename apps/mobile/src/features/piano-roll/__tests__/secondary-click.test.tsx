import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { rollVisibilityChanged } from '@/features/tracker/tracker-slice';

import { performGesture, setLayout } from '../../../../../../test/support/gestures';
import { renderTracker } from '../../../../../../test/support/render-tracker';
import { createTrackerProject } from '../../../../../../test/support/tracker-session';

jest.useFakeTimers();

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

test.each([
  { isSecondary: false, expectedStepCount: 1 },
  { isSecondary: true, expectedStepCount: 0 },
])(
  'on iOS, a click with isSecondary=$isSecondary draws $expectedStepCount notes',
  async ({ isSecondary, expectedStepCount }) => {
    const roll = await renderTracker(createTrackerProject());
    jest.spyOn(roll.services, 'isSecondaryPress').mockReturnValue(isSecondary);
    act(() => void roll.dispatch(rollVisibilityChanged(true)));
    await setLayout(screen.getByTestId('piano-roll'), 390, 524);

    await performGesture('roll-tap', [{ x: 100, y: 100 }]);

    expect(roll.getSteps()).toHaveLength(expectedStepCount);
  },
);
