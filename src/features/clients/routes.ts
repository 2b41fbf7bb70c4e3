import type { ScreenMap } from '../../core/navigation';

export type ClientRoutes = {
  Client: { clientId: string; tab?: 'contact' | 'formulas' | 'notes' | 'shades' | 'visits' };
  SaveMatchToClient: { matchId: string; shadeCode: string; clientId?: string };
  CopyClients: undefined;
};

export const clientScreens: Partial<ScreenMap<ClientRoutes>> = {};
