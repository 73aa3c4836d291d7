import './platform/random-values';
import './platform/crash-reports';
import './features/sync/send-when-closed';
import './features/sync/tracking';
import './theme/language';
import { App } from './App';
import { prepareOfflineStart } from './platform/offline-start';
import { startApp } from './platform/start-app';

prepareOfflineStart();
startApp(App);
