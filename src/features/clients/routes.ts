import type { Client, Formula, Visit } from '../../../contracts/clients';
import type { ScreenMap } from '../../core/navigation';
import { CopyClientsScreen } from './CopyClientsScreen';
import { ClientScreen } from './detail/ClientScreen';
import type { ClientTab } from './detail/ClientTabBar';
import { AttachShadeScreen } from './forms/AttachShadeScreen';
import { ClientFormScreen } from './forms/ClientFormScreen';
import { FormulaFormScreen } from './forms/FormulaFormScreen';
import { NotesFormScreen } from './forms/NotesFormScreen';
import { VisitFormScreen } from './forms/VisitFormScreen';
import { DueSoonScreen } from './list/DueSoonScreen';
import { SaveMatchScreen } from './SaveMatchScreen';

interface MatchChoice {
  matchId: string;
  shadeCode: string;
}

// A form takes its entry, not an ID: an edit records the values that the user started from.
export type ClientRoutes = {
  Client: { clientId: string; tab?: ClientTab };
  /** Creates a client unless `client` is given. A new client then receives `match`. */
  ClientForm: { client?: Client; match?: MatchChoice };
  ClientNotesForm: { client: Client };
  FormulaForm: { client: Client; formula?: Formula; copiedText?: string };
  VisitForm: { client: Client; visit?: Visit };
  AttachShade: { client: Client };
  DueSoon: undefined;
  SaveMatchToClient: MatchChoice & { clientId?: string };
  /** `isRequested` adds an explanation when there is nothing to copy. */
  CopyClients: { isRequested?: boolean } | undefined;
};

export const clientScreens: ScreenMap<ClientRoutes> = {
  Client: ClientScreen,
  ClientForm: ClientFormScreen,
  ClientNotesForm: NotesFormScreen,
  FormulaForm: FormulaFormScreen,
  VisitForm: VisitFormScreen,
  AttachShade: AttachShadeScreen,
  DueSoon: DueSoonScreen,
  SaveMatchToClient: SaveMatchScreen,
  CopyClients: CopyClientsScreen,
};
