import type { LabeledLine } from '../../../contracts/lines';
import type { ScreenMap } from '../../core/navigation';

export type TemplateRoutes = {
  Templates: undefined;
  SaveTemplate: { lines: LabeledLine[]; sourceOrderId?: string };
};

export const templateScreens: Partial<ScreenMap<TemplateRoutes>> = {};
