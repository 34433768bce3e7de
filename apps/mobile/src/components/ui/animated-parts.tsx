// All that needs Reanimated or Gesture Handler. In a browser it is a script of its own, so import it only from here.
export { Ripples } from './ripples';
export { SheetLayer } from './sheet-layer';
export { Slider } from './slider';
