import type {FunctionComponent} from 'react';
import type {TabName} from './routes';

export interface ScreenDefinition {
  component: FunctionComponent<never>;
  /** The link pattern. Route parameters are strings; those not in the pattern go in the query. */
  path: string;
  /** The tab in which a link opens the screen; HomeTab by default. */
  tab?: TabName;
  /** On large screens, a detail screen opens in the right pane, beside its list. */
  isDetail?: boolean;
}

export type ScreenDefinitions<Routes> = Record<keyof Routes, ScreenDefinition>;
