import { buildServer } from './server-bundle';
import { buildWebApp } from './web-app';

buildWebApp();
buildServer();
