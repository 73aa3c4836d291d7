import './platform/random-values';
import './features/sync/send-when-closed';
import './features/sync/tracking';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { prepareOfflineStart } from './platform/offline-start';

prepareOfflineStart();
registerRootComponent(App);
