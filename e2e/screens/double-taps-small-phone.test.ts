import { sweepDoubleTaps } from './sweep';

sweepDoubleTaps({ viewport: { width: 320, height: 568 }, across: 0.75 });
