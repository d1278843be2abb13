import type { Routes } from '../route';

export const recordingRoutes: Routes = {};
