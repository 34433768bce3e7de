import { registerRootComponent } from 'expo';
import { App } from './src/app/app';
// A module runs at its first use, but these must run at launch. The system may start the app only to check for alerts,
// and a screen reader misses words that come together with their region.
import './src/stores/session/session-store';
import './src/features/alerts/alert-delivery';
import './src/lib/announce';

registerRootComponent(App);
