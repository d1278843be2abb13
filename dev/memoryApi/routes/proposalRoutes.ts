import type { Routes } from '../route';

export const proposalRoutes: Routes = {};
