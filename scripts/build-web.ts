import { buildWebApp } from './web-app';

buildWebApp();
