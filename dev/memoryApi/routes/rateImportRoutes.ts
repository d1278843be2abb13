import type { Routes } from '../route';

export const rateImportRoutes: Routes = {};
