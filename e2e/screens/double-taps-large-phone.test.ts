import { sweepDoubleTaps } from './sweep';

sweepDoubleTaps({ viewport: { width: 430, height: 932 }, across: 0.25 });
