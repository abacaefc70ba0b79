import { Easing } from 'react-native-reanimated';

import { motion } from '@polyrow/theme';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation under Reduce Motion. */
export const timings = {
  press: { duration: motion.pressMs, easing },
  transition: { duration: motion.transitionMs, easing },
  sheet: { duration: motion.sheetMs, easing },
};
