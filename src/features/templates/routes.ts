import type { LabeledLine } from '../../../contracts/lines';
import type { Template } from '../../../contracts/templates';
import type { ScreenMap } from '../../core/navigation';
import { SaveTemplateScreen } from './SaveTemplateScreen';
import { TemplateScreen } from './TemplateScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type TemplateRoutes = {
  Templates: undefined;
  /** Edits a copy, so that a change on another phone cannot replace what is being typed. */
  Template: { template: Template };
  SaveTemplate: { lines: LabeledLine[]; sourceOrderId?: string };
};

export const templateScreens: ScreenMap<TemplateRoutes> = {
  Templates: TemplatesScreen,
  Template: TemplateScreen,
  SaveTemplate: SaveTemplateScreen,
};
