import type { ShadeMatch } from '../../../contracts/shadeMatches';
import type { ScreenMap } from '../../core/navigation';
import type { LocalFile } from '../../core/services/deviceServices';
import { ChangeShadeScreen } from './ChangeShadeScreen';
import { ClientColorMatchScreen } from './ClientColorMatchScreen';
import { MatchAnalysisScreen } from './MatchAnalysisScreen';
import { MatchResultsScreen } from './MatchResultsScreen';

export type ColorMatchRoutes = {
  ClientColorMatch: { clientId: string };
  /** Opened only after consent, because it uploads `photo` at once. */
  MatchAnalysis: { photo: LocalFile; clientId?: string };
  MatchResults: { match: ShadeMatch; selectedShadeCode?: string; clientId?: string };
  ChangeShade: { match: ShadeMatch; clientId?: string };
};

export const colorMatchScreens: ScreenMap<ColorMatchRoutes> = {
  ClientColorMatch: ClientColorMatchScreen,
  MatchAnalysis: MatchAnalysisScreen,
  MatchResults: MatchResultsScreen,
  ChangeShade: ChangeShadeScreen,
};
